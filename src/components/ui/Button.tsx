import { ActivityIndicator } from 'react-native';
import { themedStyles, useColors } from '@/hooks/useTheme';
import { radius, space, type ColorName } from '@/theme/theme';
import { Icon } from './Icon';
import type { Glyph } from './icons';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonKind = 'primary' | 'outline' | 'danger' | 'plain';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: ButtonKind;
  icon?: Glyph;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

const INK: Record<ButtonKind, ColorName> = {
  primary: 'onPrimary',
  outline: 'text',
  danger: 'onPrimary',
  plain: 'primaryText',
};

export function Button({
  label,
  kind = 'outline',
  icon,
  busy = false,
  onPress,
  style,
  ...rest
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const ink = INK[kind];
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, styles[kind], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon glyph={icon} color={ink} />
      )}
      <Text variant="cardTitle" color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  /** Read out by screen readers. */
  label: string;
  icon: Glyph;
  kind?: ButtonKind;
  color?: ColorName;
}

export function IconButton({ label, icon, kind = 'plain', color, style, ...rest }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable {...rest} aria-label={label} style={[styles.iconButton, styles[kind], style]}>
      <Icon glyph={icon} size={22} color={color ?? (kind === 'plain' ? 'secondaryText' : INK[kind])} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.card,
    paddingVertical: space.xs,
    borderRadius: radius.tile,
  },
  iconButton: { alignItems: 'center', borderRadius: radius.tile },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  danger: { backgroundColor: colors.dangerFill },
  plain: {},
}));
