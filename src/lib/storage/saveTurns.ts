import { pause } from '../link/deadline';

const GAP_MS = 1000;

/** The topics that are saved in batches take turns, so that no second sees two of their writes. */
export class SaveTurns {
  private lastTurn = Promise.resolve();

  take(write: () => Promise<void>): void {
    this.lastTurn = this.lastTurn.then(write).then(() => pause(GAP_MS));
  }
}
