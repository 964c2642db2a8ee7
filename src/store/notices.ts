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
  return Object.assign(store, { show: (latest: Notice) => store.setState({ latest }) });
}

export type Notices = ReturnType<typeof createNotices>;
