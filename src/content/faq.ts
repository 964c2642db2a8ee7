/** In the order shown. Each has a `question` and an `answer` among the texts, and `/faq?open=` takes its name. */
export const FAQ_TOPICS = [
  'deviceNotFound',
  'classicBluetooth',
  'garbledText',
  'boardResets',
  'boardHotspot',
  'localNames',
  'remoteAccess',
] as const;

export type FaqTopic = (typeof FAQ_TOPICS)[number];
