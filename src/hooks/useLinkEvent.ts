import { useEffect } from 'react';
import type { LinkEvents } from '@/lib/link/events';
import { useApp } from './useApp';

/** Listens to the link for as long as the component is mounted. */
export function useLinkEvent<Name extends keyof LinkEvents>(name: Name, listener: LinkEvents[Name]): void {
  const { link } = useApp();
  useEffect(() => link.events.on(name, listener), [link, name, listener]);
}
