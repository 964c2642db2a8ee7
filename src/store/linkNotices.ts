import type { StoreContext } from './context';

/** Tells the user of every line that did not go, and of everything odd that a board does. */
export function announceLinkTrouble({ link, notices }: StoreContext): void {
  link.events.on('unsent', (command, cause) => {
    const detail = { key: `link.errors.${cause}.title` } as const;
    notices.show({ tone: 'danger', key: 'link.unsent', params: { command }, detail });
  });
  link.events.on('warning', (code) => notices.show({ tone: 'danger', key: `link.warnings.${code}` }));
  link.events.on('rest', (reason) => {
    if (reason === 'boardStopped') notices.show({ tone: 'danger', key: 'link.boardStopped' });
  });
}
