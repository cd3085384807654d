/** Only the web twin has work to do: a phone's Back reaches an overlay by itself. */
export function useBrowserBack(_onBack: () => void): void {}
