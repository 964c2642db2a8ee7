import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { icons } from '@/components/ui/icons';
import { Segmented, type SegmentedProps } from '@/components/ui/Segmented';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Titled } from '@/components/ui/Titled';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/theme/theme';

export function ChoiceRow<Value extends string>({
  hint,
  ...choice
}: SegmentedProps<Value> & { hint?: string }) {
  return (
    <Column style={styles.choice}>
      <Titled title={choice.label} hint={hint} />
      <Segmented {...choice} />
    </Column>
  );
}

/** A row that opens a sheet, with what is now chosen there. */
export function SheetRow({ label, value, onPress }: { label: string; value?: string; onPress(): void }) {
  return (
    <Touchable aria-label={label} accessibilityValue={{ text: value }} onPress={onPress}>
      <Row>
        <Text style={styles.label}>{label}</Text>
        {value ? <Text color="secondaryText">{value}</Text> : null}
        <Icon glyph={icons.next} color="secondaryText" size={18} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ choice: { paddingVertical: space.gap }, label: { flex: 1 } });
