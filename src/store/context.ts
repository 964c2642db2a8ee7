import type { Link } from '@/lib/link/link';
import type { Services } from '@/lib/services';
import type { Notices } from './notices';
import type { SettingsStore } from './settings';
import type { Vault } from './vault';

/** What every topic's store is built from. */
export interface StoreContext {
  services: Services;
  vault: Vault;
  link: Link;
  notices: Notices;
  settings: SettingsStore;
}
