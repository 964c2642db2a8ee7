import { router } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';
import { ControlScreen } from '@/components/controls/ControlScreen';
import { Button, IconButton } from '@/components/ui/Button';
import { CardHeader, ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { icons } from '@/components/ui/icons';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { useApp, useIsConnected } from '@/hooks/useApp';
import { useT } from '@/hooks/useLocale';
import { newSequence, type Sequence } from '@/lib/run/sequence';
import { space } from '@/theme/theme';
import { RunningBanner } from './RunningBanner';
import { SequenceSheet } from './SequenceSheet';
import { summarise } from './summarise';
import { useStartSequence } from './useRun';

const openEditor = ({ id }: Sequence) => router.navigate({ pathname: '/sequence', params: { id } });

export function AutoRunScreen() {
  const t = useT();
  const items = useStore(useApp().sequences, (state) => state.items);
  const [draft, setDraft] = useState<Sequence>();
  const footer = (
    <>
      <RunningBanner />
      <Button
        kind="primary"
        icon={icons.add}
        label={t('autoRun.add')}
        onPress={() => setDraft(newSequence())}
      />
    </>
  );

  return (
    <ControlScreen title={t('autoRun.title')} footer={footer}>
      {items.length === 0 ? (
        <EmptyState icon={icons.autoRun} title={t('autoRun.empty.title')} body={t('autoRun.empty.body')} />
      ) : (
        <ListCard>
          {items.map((sequence) => (
            <SequenceRow key={sequence.id} sequence={sequence} />
          ))}
        </ListCard>
      )}
      {draft && (
        <SequenceSheet
          title={t('autoRun.add')}
          sequence={draft}
          onSaved={() => openEditor(draft)}
          onClose={() => setDraft(undefined)}
        />
      )}
    </ControlScreen>
  );
}

function SequenceRow({ sequence }: { sequence: Sequence }) {
  const { name, steps } = sequence;
  const t = useT();
  const isConnected = useIsConnected();
  const start = useStartSequence();
  return (
    <Row testID="sequence">
      <Touchable onPress={() => openEditor(sequence)} style={{ flex: 1, paddingVertical: space.gap }}>
        <CardHeader icon={icons.autoRun} title={name} subtitle={summarise(sequence, t)} />
      </Touchable>
      <IconButton
        kind="outline"
        color="icon"
        icon={icons.play}
        label={t('autoRun.runNamed', { name })}
        disabled={!isConnected || steps.length === 0}
        onPress={() => start(sequence)}
      />
    </Row>
  );
}
