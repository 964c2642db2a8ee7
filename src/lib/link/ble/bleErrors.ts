import { codeOf, type LinkErrorCode } from '../errors';
import type { BleFailure } from './radio';

/** By react-native-ble-plx's `BleErrorCode`. */
const CAUSES: Record<number, LinkErrorCode> = {
  100: 'bluetoothUnsupported',
  101: 'permissionDenied',
  102: 'bluetoothOff',
  201: 'connectionLost',
  204: 'deviceUnknown',
  205: 'connectionLost',
  600: 'scanFailed',
  601: 'locationOff',
};

export function bleCause(error: unknown, otherwise: LinkErrorCode): LinkErrorCode {
  const errorCode = (error as Partial<BleFailure> | null)?.errorCode;
  return CAUSES[errorCode ?? -1] ?? codeOf(error, otherwise);
}

const STATE_CAUSES: Record<string, LinkErrorCode> = {
  PoweredOff: 'bluetoothOff',
  Unauthorized: 'permissionDenied',
  Unsupported: 'bluetoothUnsupported',
};

/** `Unknown` and `Resetting` give nothing: another state follows them. */
export function stateCause(state: string): LinkErrorCode | undefined {
  return STATE_CAUSES[state];
}
