import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useApp } from '@/hooks/useApp';
import { useHaptics } from '@/hooks/useHaptics';
import { endEveryHold } from '@/hooks/useHold';
import { useT } from '@/hooks/useLocale';
import { themedStyles } from '@/hooks/useTheme';
import { space } from '@/theme/theme';
import { GestureButton } from './GestureButton';

interface StopButtonProps {
  onPress(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Acts on touch down, and also ends whatever could start the motion again: other fingers, and a run. */
export function StopButton({ onPress, disabled = false, style }: StopButtonProps) {
  const t = useT();
  const styles = useStyles();
  const haptic = useHaptics();
  const { runner } = useApp().runs;
  const stop = () => {
    onPress();
    endEveryHold();
    runner.stop();
    haptic('warning');
  };
  return (
    <GestureButton
      actsOn="touch"
      label={t('common.stop')}
      disabled={disabled}
      onPress={stop}
      style={[styles.button, style]}
    >
      <View style={styles.mark} />
      <Text variant="cardTitle" color="onPrimary" centered style={styles.label}>
        {t('common.stop')}
      </Text>
    </GestureButton>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.card,
    paddingVertical: space.xs,
    backgroundColor: colors.dangerFill,
  },
  mark: { width: 14, height: 14, borderRadius: 3, backgroundColor: colors.onPrimary },
  label: { flexShrink: 1 },
}));
