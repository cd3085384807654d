// An installed app has its files, and the system never empties its storage.
export function storeAppFiles(): void {}

export function askToKeepStorage(): void {}
