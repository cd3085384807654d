// A browser offers neither of these to a plain http page, localhost aside.

export function storeAppFiles(): void {
  // If this fails, the app is whole while there is a signal, and the next call tries again.
  navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined);
}

/** A browser that runs short of room may otherwise empty the queue. Firefox asks the person. */
export function askToKeepStorage(): void {
  void navigator.storage?.persist();
}
