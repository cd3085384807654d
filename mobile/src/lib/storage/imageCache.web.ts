/** A page cannot empty the browser's cache, and picking a file makes no copy of it. */
export async function clearImageCache(): Promise<void> {}
