import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { App } from '@/store/app';

export const AppContext = createContext<App | undefined>(undefined);

/** The link and every store. Read a store with zustand's `useStore`. */
export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('useApp needs an AppShell above it.');
  return app;
}

export function useIsConnected(): boolean {
  return useStore(useApp().connection, ({ status }) => status.state === 'connected');
}
