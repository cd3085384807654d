import { useEffect, useEffectEvent } from 'react';

/** Gives the browser's Back to the caller, and keeps the screen where the browser allows that. */
export function useBrowserBack(onBack: () => void): void {
  const onNavigate = useEffectEvent((event: NavigateEvent) => {
    // The app's own steps back are not the person's.
    if (event.navigationType !== 'traverse' || !event.userInitiated) return;
    event.preventDefault();
    onBack();
  });
  useEffect(() => {
    const listener = (event: NavigateEvent): void => onNavigate(event);
    // Browsers from before 2026 may lack it, and there the overlay stays open.
    window.navigation?.addEventListener('navigate', listener);
    return () => window.navigation?.removeEventListener('navigate', listener);
  }, []);
}
