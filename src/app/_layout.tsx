import { LocaleProvider, Stack } from 'expo-router';
import { Toaster } from '@/components/shell/Toaster';
import { DoubleTapShield } from '@/components/ui/DoubleTapShield';
import { useLocale } from '@/hooks/useLocale';
import { useColors } from '@/hooks/useTheme';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

export default function RootLayout() {
  const colors = useColors();
  const { direction } = useLocale();
  return (
    <LocaleProvider direction={direction}>
      <Stack
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: colors.page },
          // iOS 26 goes back on a swipe from anywhere, which would fight every slider and stick.
          fullScreenGestureEnabled: false,
        }}
      />
      <DoubleTapShield />
      <Toaster />
    </LocaleProvider>
  );
}
