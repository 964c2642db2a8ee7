import { BleTransport } from './ble/bleTransport';
import type { Radio } from './ble/radio';
import type { Route } from './channel';
import type { Endpoint } from './endpoint';
import { HttpTransport } from './wifi/httpTransport';
import type { Network } from './wifi/network';
import { probeBoard } from './wifi/probe';
import { WebSocketTransport } from './wifi/webSocketTransport';

export function routeTo(endpoint: Endpoint, { radio, network }: { radio: Radio; network: Network }): Route {
  if (endpoint.transport === 'ble') return { transport: new BleTransport(radio, endpoint.bleId) };
  const WifiTransport = endpoint.protocol === 'ws' ? WebSocketTransport : HttpTransport;
  return {
    transport: new WifiTransport(network, endpoint),
    probe: (signal) => probeBoard(network, endpoint, signal),
  };
}
