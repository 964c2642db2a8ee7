/** Why a link could not open, fell, or refused a line. Each code has a message and a remedy. */
export type LinkErrorCode =
  | 'unreachable'
  | 'connectionLost'
  | 'boardSilent'
  | 'writeFailed'
  | 'accessRefused'
  | 'tokenNeedsConsent'
  | 'httpNotFound'
  | 'httpRedirect'
  | 'httpRejected'
  | 'httpServerError'
  | 'bluetoothOff'
  | 'bluetoothUnsupported'
  | 'permissionDenied'
  | 'locationOff'
  | 'scanFailed'
  | 'deviceUnknown'
  | 'noWritableCharacteristic'
  | 'notConnected'
  | 'linkTooSlow';

/** Something wrong with what a board sent. The link stays up. */
export type LinkWarningCode = 'noise' | 'lineTooLong' | 'replyTooLarge' | 'replyStalled';

export class LinkError extends Error {
  readonly code: LinkErrorCode;

  constructor(code: LinkErrorCode) {
    super(code);
    this.code = code;
  }
}

export function codeOf(error: unknown, otherwise: LinkErrorCode): LinkErrorCode {
  return error instanceof LinkError ? error.code : otherwise;
}

const NEEDS_THE_USER: readonly LinkErrorCode[] = [
  'accessRefused',
  'tokenNeedsConsent',
  'permissionDenied',
  'bluetoothUnsupported',
];

/** Trying again cannot help until the user changes something. */
export function needsTheUser(code: LinkErrorCode | undefined): boolean {
  return code !== undefined && NEEDS_THE_USER.includes(code);
}
