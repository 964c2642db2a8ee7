import { ActivityIndicator } from 'react-native';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useT } from '@/hooks/useLocale';
import { useColors } from '@/hooks/useTheme';
import { Logo } from './Logo';
import { Version } from './Version';

/** The logo stands where the system's launch screen left it. Text waits for its font. */
export function Splash({ showText }: { showText: boolean }) {
  const t = useT();
  const colors = useColors();
  return (
    <Column testID="splash" fill align="center" gap="md">
      <Column fill />
      <Logo size={96} />
      <Column fill align="center" gap="md">
        {showText && (
          <>
            <Text variant="title">{t('common.appName')}</Text>
            <ActivityIndicator aria-hidden color={colors.icon} />
            <Version />
          </>
        )}
      </Column>
    </Column>
  );
}
