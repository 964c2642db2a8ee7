import Constants from 'expo-constants';
import { Text } from '@/components/ui/Text';
import { useT } from '@/hooks/useLocale';

export function Version() {
  const t = useT();
  return (
    <Text variant="monoSmall" color="secondaryText" centered>
      {t('common.version', { version: Constants.expoConfig?.version ?? '' })}
    </Text>
  );
}
