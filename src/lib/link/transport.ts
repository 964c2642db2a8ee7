import { createNanoEvents, type Unsubscribe } from 'nanoevents';
import { LinkError, type LinkErrorCode, type LinkWarningCode } from './errors';
import { LineReader, type LineListener } from './lineReader';

type TransportState = 'idle' | 'connecting' | 'open' | 'closed';

/** Moves lines to and from one board. It connects once; a new attempt takes a new transport. */
export interface Transport {
  readonly kind: 'ble' | 'ws' | 'http';
  readonly state: TransportState;
  /** A 9600-baud wire lies behind the radio. Known once connected. */
  readonly isSerialBridge: boolean;
  /** A finished write means that the board has the line, and not only that the phone took it. */
  readonly acknowledgesWrites: boolean;
  /** A longer line goes in parts, so a drop can leave half of it on the board. */
  readonly packetBytes: number;
  connect(): Promise<void>;
  /** Takes one line with its ending. The caller waits for a write before it starts the next. */
  write(line: string): Promise<void>;
  /** The write in flight missed its deadline and must not get in the way of the next. */
  abandonWrite(): void;
  /** A release is waiting: stop spending time on anything but delivery. */
  hurry?(): void;
  readRssi?(): Promise<number | undefined>;
  onLine(listener: LineListener): Unsubscribe;
  onWarning(listener: (code: LinkWarningCode) => void): Unsubscribe;
  /** Fires at most once, and never for `disconnect`. */
  onDrop(listener: (code: LinkErrorCode) => void): Unsubscribe;
  disconnect(): Promise<void>;
}

interface TransportEvents {
  line: LineListener;
  warning: (code: LinkWarningCode) => void;
  drop: (code: LinkErrorCode) => void;
}

/** The life cycle that all transports share. */
export abstract class BaseTransport implements Transport {
  abstract readonly kind: Transport['kind'];
  state: TransportState = 'idle';
  isSerialBridge = false;
  acknowledgesWrites = true;
  packetBytes = Infinity;

  private readonly emitter = createNanoEvents<TransportEvents>();
  private closing?: Promise<void>;
  protected readonly reader = new LineReader(
    (text, whole) => this.emitter.emit('line', text, whole),
    (code) => this.warn(code),
  );

  protected abstract open(): Promise<void>;
  protected abstract close(wasOpen: boolean): Promise<void> | void;
  abstract write(line: string): Promise<void>;

  async connect(): Promise<void> {
    this.state = 'connecting';
    await this.open();
    this.throwIfClosed();
    this.state = 'open';
  }

  disconnect(): Promise<void> {
    // Listeners go first, so that whatever the platform still calls back does nothing.
    this.emitter.events = {};
    const wasOpen = this.state === 'open';
    this.state = 'closed';
    this.reader.stop();
    this.closing ??= Promise.resolve(this.close(wasOpen));
    return this.closing;
  }

  /** Part of the line may be on the board, where the next line would mix with it. */
  abandonWrite(): void {
    this.drop('boardSilent');
  }

  onLine(listener: LineListener): Unsubscribe {
    return this.emitter.on('line', listener);
  }

  onWarning(listener: TransportEvents['warning']): Unsubscribe {
    return this.emitter.on('warning', listener);
  }

  onDrop(listener: TransportEvents['drop']): Unsubscribe {
    return this.emitter.on('drop', listener);
  }

  protected warn(code: LinkWarningCode): void {
    this.emitter.emit('warning', code);
  }

  protected drop(code: LinkErrorCode): void {
    this.state = 'closed';
    this.emitter.emit('drop', code);
    void this.disconnect();
  }

  protected throwIfClosed(): void {
    if (this.state === 'closed') throw new LinkError('connectionLost');
  }
}
