/** Only a browser runs the app twice at once. */
export function useOtherTabs(_name: string, _onChange: () => void): void {}
