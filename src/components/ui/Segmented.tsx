import { View } from 'react-native';
import { themedStyles } from '@/hooks/useTheme';
import { radius, space } from '@/theme/theme';
import { Icon } from './Icon';
import type { Glyph } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentedProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: Glyph }[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
  /** Switches between views, where the default sets a value. */
  tabs?: boolean;
  disabled?: boolean;
}

/** One choice out of a few. The options wrap onto more rows when they do not fit. */
export function Segmented<Value extends string | number>(props: SegmentedProps<Value>) {
  const { label, options, value, onChange, tabs = false, disabled } = props;
  const styles = useStyles();
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const ink = isChosen ? 'primaryText' : 'secondaryText';
        return (
          <Touchable
            key={option.value}
            {...(tabs
              ? { role: 'tab', 'aria-selected': isChosen }
              : { role: 'radio', 'aria-checked': isChosen })}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.option, isChosen && styles.chosen]}
          >
            {option.icon && <Icon glyph={option.icon} size={18} color={ink} />}
            <Text variant="label" color={ink} centered style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.gap,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.icon, backgroundColor: colors.primaryWash },
  label: { flexShrink: 1 },
}));
