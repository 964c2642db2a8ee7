import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '@/components/ui/Button';
import { icons } from '@/components/ui/icons';
import { useT } from '@/hooks/useLocale';

interface StopButtonProps {
  onPress(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function StopButton(props: StopButtonProps) {
  const t = useT();
  return <Button {...props} kind="danger" icon={icons.stop} label={t('common.stop')} />;
}
