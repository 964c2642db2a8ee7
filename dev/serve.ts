import { spawn } from 'node:child_process';
import getPort from 'get-port';
import { demoSketch, type SketchOptions } from './boards/sketch';
import { WifiBoard } from './boards/wifiBoard';
import { TEST_TOKEN } from './testToken';

async function startBoard(name: string, port: number, options?: SketchOptions): Promise<string> {
  const board = await WifiBoard.start({ ...demoSketch(name), ...options }, await freePort(port));
  return `${name}: host ${board.host}, port ${board.port}, WebSocket or HTTP`;
}

function freePort(preferred: number): Promise<number> {
  return getPort({ port: preferred, host: '127.0.0.1' });
}

async function serve(): Promise<void> {
  const port = await freePort(8081);
  console.log(`
Pinhelm is at http://localhost:${port}

  Bluetooth: Scan finds a stand-in HM-10 and ESP32
  ${await startBoard('Wi-Fi board', 8266)}
  ${await startBoard('Locked Wi-Fi board', 8267, { token: TEST_TOKEN, pingIntervalMs: 3000 })}, token ${TEST_TOKEN}

What the boards receive is printed here.
`);

  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', __dirname, '--web', '--localhost', '--port', String(port)],
    // Nothing here needs Expo's servers or its desktop debugger.
    {
      stdio: 'inherit',
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...process.env },
    },
  );
  expo.on('exit', (code) => process.exit(code ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
}

void serve();
