import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { toOriginal } from '@/lib/photos/picker.web';
import type { Original } from '@/lib/photos/types';

/** Takes the files that are pasted, or dropped anywhere on the page, while this screen shows. */
export function usePhotoDrop(onPhotos: (originals: Original[]) => void): void {
  const isFocused = useIsFocused();
  const take = useEffectEvent((event: Event, data: DataTransfer | null) => {
    // Text copied from a word processor or a spreadsheet comes with a picture of itself.
    const isText = data?.types.includes('text/rtf');
    if (!data?.files.length || isText) return;
    event.preventDefault();
    onPhotos(Array.from(data.files, toOriginal));
  });
  useEffect(() => {
    if (!isFocused) return;
    const listening = new AbortController();
    const options = { signal: listening.signal };
    const allowDrop = (event: DragEvent): void => {
      if (event.dataTransfer?.types.includes('Files')) event.preventDefault();
    };
    document.addEventListener('paste', (event) => take(event, event.clipboardData), options);
    document.addEventListener('drop', (event) => take(event, event.dataTransfer), options);
    document.addEventListener('dragover', allowDrop, options);
    return () => listening.abort();
  }, [isFocused]);
}
