import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { icons } from '@/components/ui/icons';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useT } from '@/hooks/useLocale';
import type { BoundControl, BoundPart, PartOf } from '@/lib/wire/bindings';
import { space } from '@/theme/theme';
import { partName } from './partName';
import { WireLine } from './WireLine';

interface BindingRowProps {
  control: BoundControl;
  part: PartOf<BoundControl>;
  binding: BoundPart;
  onPress(): void;
}

export function BindingRow({ control, part, binding, onPress }: BindingRowProps) {
  const t = useT();
  const { command, range, release, repeatMs, isCustom } = binding;
  const details = [
    range && t('commands.summary.range', { ...range }),
    release && t('commands.summary.release', { command: release }),
    repeatMs && t('commands.summary.repeat', { ms: repeatMs }),
  ].filter(Boolean);

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row>
        <Column gap="none" fill style={styles.words}>
          <Row wrap>
            <Text variant="cardTitle">{partName(t, control, part)}</Text>
            {isCustom && <Badge label={t('commands.edited')} />}
          </Row>
          {details.length > 0 && (
            <Text variant="caption" color="secondaryText">
              {details.join(' · ')}
            </Text>
          )}
        </Column>
        <WireLine line={command} />
        <Icon glyph={icons.next} color="secondaryText" size={18} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.gap }, words: { minWidth: '35%' } });
