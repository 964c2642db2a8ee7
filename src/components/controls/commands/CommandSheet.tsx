import { Fragment, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/hooks/useApp';
import { useBindings } from '@/hooks/useBindings';
import { useT } from '@/hooks/useLocale';
import type { Binding, BoundControl, PartOf } from '@/lib/wire/bindings';
import { BindingRow } from './BindingRow';
import { BindingSheet } from './BindingSheet';

/** What each part of a control sends. A row opens its editor. */
export function CommandSheet({ control, onClose }: { control: BoundControl; onClose(): void }) {
  const t = useT();
  const store = useApp().bindings;
  const bindings = useBindings(control);
  const parts = Object.keys(bindings) as PartOf<BoundControl>[];
  const [edited, setEdited] = useState<PartOf<BoundControl>>();
  // A toast would lie under the sheet, so the undo is offered in place.
  const [lastReset, setLastReset] = useState<{ undo(): void }>();

  function save(part: PartOf<BoundControl>, binding: Binding) {
    store.set(control, part, binding);
    setLastReset(undefined);
  }

  function resetOrUndo() {
    lastReset?.undo();
    setLastReset(lastReset ? undefined : { undo: store.resetAll(control) });
  }

  const footer = (lastReset || parts.some((part) => bindings[part].isCustom)) && (
    <Button label={t(lastReset ? 'common.undo' : 'commands.resetAll')} onPress={resetOrUndo} />
  );
  return (
    <Sheet title={t('commands.title')} onClose={onClose} footer={footer}>
      <Text color="secondaryText">{t('commands.intro')}</Text>
      <Column gap="none">
        {parts.map((part) => (
          <Fragment key={part}>
            <Divider />
            <BindingRow
              control={control}
              part={part}
              binding={bindings[part]}
              onPress={() => setEdited(part)}
            />
          </Fragment>
        ))}
        {/* iOS shows a second modal only from inside the first. */}
        {edited && (
          <BindingSheet
            control={control}
            part={edited}
            onSave={(binding) => save(edited, binding)}
            onClose={() => setEdited(undefined)}
          />
        )}
      </Column>
    </Sheet>
  );
}
