/** Only a browser is sent a first page, to show until the app has loaded. */
export function useTakeOver(_isDrawn: boolean, _error?: unknown): void {}

export const firstPageHolds = (_path: string): boolean => false;
