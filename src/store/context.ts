import type { Link } from '@/lib/link/link';
import type { Services } from '@/lib/services';
import type { BindingStore } from './bindings';
import type { Notices } from './notices';
import type { Runs } from './runs';
import type { SettingsStore } from './settings';
import type { Vault } from './vault';

/** What every topic's store is built from. */
export interface StoreContext {
  services: Services;
  vault: Vault;
  link: Link;
  notices: Notices;
  settings: SettingsStore;
  bindings: BindingStore;
  runs: Runs;
}
