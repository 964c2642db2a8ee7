import { createStore } from 'zustand/vanilla';
import type { Message } from '@/lib/text/message';

export interface Notice extends Message {
  tone: 'info' | 'success' | 'danger';
  /** A second sentence: the cause, or what to do. */
  detail?: Message;
  undo?: () => void;
}

/** The toast to show. A new one takes the place of the last. */
export function createNotices() {
  const store = createStore<{ latest?: Notice }>(() => ({}));
  const show = (latest: Notice) => store.setState({ latest });
  return Object.assign(store, {
    show,
    showDeleted: (name: string, undo: () => void) =>
      show({ tone: 'info', key: 'common.deleted', params: { name }, undo }),
  });
}

export type Notices = ReturnType<typeof createNotices>;
