import { test as base, expect } from '@playwright/test';
import { WifiBoard } from '../../dev/boards/wifiBoard';
import { driveApp } from '../support/appDriver';
import { createFingers } from '../support/fingers';
import { serveSite } from '../support/site';

export { expect };

export const test = base.extend({
  site: [
    async ({}, provide) => {
      const site = await serveSite('dev/dist');
      await provide(site);
      site.stop();
    },
    { scope: 'worker' },
  ],

  /** The dev build, with its stand-ins. An uncaught error in the page fails the test. */
  app: async ({ page, site }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    await provide(driveApp(page, site.url));
    expect(errors).toEqual([]);
  },

  /** A Wi-Fi board that runs a user's own sketch, and says nothing by itself. */
  board: async ({}, provide) => {
    const board = await WifiBoard.start();
    await provide(board);
    await board.stop();
  },

  fingers: async ({ page }, provide) => provide(await createFingers(page)),
});

/** Waits until the board has obeyed exactly these commands. */
export function expectReceived(board, commands) {
  return expect.poll(() => board.received).toEqual(commands);
}
