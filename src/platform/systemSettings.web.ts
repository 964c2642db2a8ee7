import type { SystemSettings } from '@/lib/services';

/** A page cannot open the browser's settings. */
export const systemSettings: SystemSettings = { promptsForLocalNetwork: true };
