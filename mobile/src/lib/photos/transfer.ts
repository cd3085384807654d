import type { UploadResult } from '@nature-guide/contract';
import type { AxiosRequestConfig } from 'axios';
import { ApiError } from '../api/client';
import type { Clock, UploadOptions } from '../outbox/ports';

const STALL_MS = 25_000;
/** Bytes count as sent once the system has them, and on a slow link its buffer drains for long. */
const DRAIN_MS = 90_000;

/** Browsers send a Blob. React Native sends the file that such an object names. */
export type PhotoPart = Blob | { uri: string; name: string; type: string };

/** Uploads one photo and gives its URL. It times out when it stalls, however slow it is. */
export async function transferPhoto(
  send: (request: AxiosRequestConfig) => Promise<UploadResult>,
  part: PhotoPart | null,
  { signal, onProgress }: UploadOptions,
  clock: Clock,
): Promise<string> {
  if (!part) {
    const message = 'One of its photos is no longer on this device. Tap Edit to replace it.';
    throw new ApiError('refused', null, { code: 'photo_lost', message });
  }
  const request = new AbortController();
  const abort = (): void => request.abort();
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  let cancelWatch = clock.after(STALL_MS, abort);
  let isOver = false;
  const form = new FormData();
  form.append('photos', part as Blob);
  try {
    const { urls } = await send({
      data: form,
      timeout: 0,
      signal: request.signal,
      onUploadProgress: ({ progress = 0 }) => {
        if (isOver) return;
        cancelWatch();
        cancelWatch = clock.after(progress < 1 ? STALL_MS : DRAIN_MS, abort);
        onProgress?.(progress);
      },
    });
    const url = urls?.[0];
    if (!url) throw new ApiError('network');
    return url;
  } catch (error) {
    throw request.signal.aborted ? new ApiError('timeout') : error;
  } finally {
    isOver = true;
    cancelWatch();
    signal?.removeEventListener('abort', abort);
  }
}
