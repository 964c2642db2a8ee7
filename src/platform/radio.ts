import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import type { Radio } from '@/lib/link/ble/radio';
import { LinkError } from '@/lib/link/errors';

const ANDROID_12 = 31;

/** iOS asks by itself when the manager is made. On Android the library asks for nothing. */
async function hasPermission(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const wanted: Permission[] =
    Platform.Version >= ANDROID_12
      ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
      : ['android.permission.ACCESS_FINE_LOCATION'];
  const answers = await PermissionsAndroid.requestMultiple(wanted);
  return wanted.every((permission) => answers[permission] === PermissionsAndroid.RESULTS.GRANTED);
}

let manager: BleManager | undefined;

export const radio: Radio = {
  async open() {
    if (!(await hasPermission())) throw new LinkError('permissionDenied');
    // Made on first use, so that someone with only Wi-Fi boards never sees the Bluetooth prompt.
    manager ??= new BleManager();
    return manager;
  },
};
