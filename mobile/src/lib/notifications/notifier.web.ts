import type { Notifier } from './types';

/** Only a push service can wake a closed page, so the web app has no notifications. */
export const notifier: Notifier | null = null;
