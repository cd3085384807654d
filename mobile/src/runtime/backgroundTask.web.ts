// A browser runs none of the app while its page is closed.
export function defineBackgroundTask(): void {}

export function scheduleBackgroundTask(): void {}
