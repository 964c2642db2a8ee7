import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { AppShell } from '@/components/shell/AppShell';
import type { Services } from '@/lib/services';
import { openApp } from '@/store/app';

const routes = require.context('./app', true, /\.tsx$/);

/** Runs the app on the given services. */
export function startApp(services: Services): void {
  // Opened outside React, so that the connection outlives an Android activity that is made anew.
  const opening = openApp(services);
  registerRootComponent(function Root() {
    return (
      <AppShell opening={opening}>
        <ExpoRoot context={routes} />
      </AppShell>
    );
  });
}
