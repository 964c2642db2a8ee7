import { Stack } from 'expo-router';
import { Toaster } from '@/components/shell/Toaster';
import { useColors } from '@/hooks/useTheme';

export default function RootLayout() {
  const colors = useColors();
  return (
    <>
      <Stack
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: colors.page },
          // iOS 26 goes back on a swipe from anywhere, which would fight every slider and stick.
          fullScreenGestureEnabled: false,
        }}
      />
      <Toaster />
    </>
  );
}
