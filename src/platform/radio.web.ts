import type { Radio } from '@/lib/link/ble/radio';
import { LinkError } from '@/lib/link/errors';

/** react-native-ble-plx has no browser side. */
export const radio: Radio = {
  open: () => Promise.reject(new LinkError('bluetoothUnsupported')),
};
