interface BleEndpoint {
  transport: 'ble';
  bleId: string;
}

export interface WifiEndpoint {
  transport: 'wifi';
  protocol: 'ws' | 'http';
  host: string;
  port: number;
  /** WebSocket only. */
  path: string;
  tls: boolean;
  token?: string;
  /** The user agreed that the token may travel unencrypted outside the local network. */
  plainTokenAllowed: boolean;
  /** HTTP only: such a board cannot speak first, so it is asked. */
  poll?: { command: string; intervalMs: number };
}

/** All that is needed to reach one board. */
export type Endpoint = BleEndpoint | WifiEndpoint;

/** Tells boards apart, whichever saved device leads to them. One host may forward ports to several. */
export function boardAddress(endpoint: Endpoint): string {
  return endpoint.transport === 'ble' ? endpoint.bleId : `${endpoint.host}:${endpoint.port}`;
}
