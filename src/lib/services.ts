import type { Radio } from './link/ble/radio';
import type { Network } from './link/wifi/network';
import type { SecretStore } from './storage/tokenKeeper';
import type { KeyValueStorage } from './storage/topic';
import type { Speech } from './voice/speech';

export type HapticKind = 'press' | 'tick' | 'success' | 'warning';

export interface Haptics {
  play(kind: HapticKind): void;
}

export type SettingsPage = 'app' | 'bluetooth' | 'location';

export interface SystemSettings {
  /** The system asks the user before an app first reaches the local network. */
  readonly promptsForLocalNetwork: boolean;
  /** Absent where an app cannot open them, as in a browser. */
  readonly open?: (page: SettingsPage) => void;
}

export interface Lifecycle {
  /** The app is inactive whenever touches may stop reaching it: a call, the app switcher, the shade. */
  onActiveChange(listener: (isActive: boolean) => void): () => void;
  /** A window of the app's own has the focus, which is no leaving, until the returned function is called. */
  lendFocus(): () => void;
}

/** The phone, as the app sees it. An entry point builds these and hands them to `startApp`. */
export interface Services {
  storage: KeyValueStorage;
  secrets: SecretStore;
  radio: Radio;
  network: Network;
  speech: Speech;
  haptics: Haptics;
  lifecycle: Lifecycle;
  systemSettings: SystemSettings;
}
