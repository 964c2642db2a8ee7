import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { AppContext } from '@/hooks/useApp';
import type { App } from '@/store/app';
import { font } from '@/theme/theme';
import { Presentation } from './Presentation';
import { Splash } from './Splash';

const FONTS = {
  [font.regular]: Inter_400Regular,
  [font.bold]: Inter_700Bold,
  [font.mono]: IBMPlexMono_500Medium,
};

/** Shows Splash until the store is open, and then its children. */
export function AppShell({ opening, children }: PropsWithChildren<{ opening: Promise<App> }>) {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const [app, setApp] = useState<App>();
  useEffect(() => void opening.then(setApp), [opening]);

  return (
    <GestureHandlerRootView>
      {app && (fontsLoaded || fontError) ? (
        <OpenApp app={app}>{children}</OpenApp>
      ) : (
        <Presentation>
          <Splash showText={fontsLoaded} />
        </Presentation>
      )}
    </GestureHandlerRootView>
  );
}

function OpenApp({ app, children }: PropsWithChildren<{ app: App }>) {
  const theme = useStore(app.settings, (settings) => settings.theme);
  const language = useStore(app.settings, (settings) => settings.language);
  return (
    <AppContext value={app}>
      <Presentation theme={theme} language={language}>
        {children}
      </Presentation>
    </AppContext>
  );
}
