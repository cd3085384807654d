import { ApiError } from '../api/client';
import type { Delivery, OutboxItem, PostItem } from './items';
import type { OutboxApi } from './ports';

/** Only a post that waited this long says when it was written, since the device's clock may be wrong. */
const LONG_WAIT_MS = 60 * 60 * 1000;

export interface Attempt {
  api: OutboxApi;
  signal: AbortSignal;
  now(): number;
  deviceId: Promise<string>;
  onProgress(fraction: number): void;
  remember(item: PostItem): Promise<void>;
}

/** Makes one attempt to bring an item to the server. Repeating it is always safe. */
export async function deliver(item: OutboxItem, attempt: Attempt): Promise<Delivery> {
  const { api, signal } = attempt;
  const { key, edition } = item;
  switch (item.kind) {
    case 'post':
      return deliverPost(item, attempt);
    case 'comment': {
      const { species, ...content } = item.content;
      const comment = { ...content, speciesTagId: species?.id, edition };
      return { kind: 'comment', comment: await api.sendComment(key, comment, signal) };
    }
    case 'like': {
      const { postId, liked } = item;
      const tap = { device: await attempt.deviceId, number: edition };
      return { kind: 'like', postId, result: await api.sendLike(postId, { liked, tap }, signal) };
    }
    case 'taken': {
      const mark = { outingId: item.outingId, takenAt: new Date(item.createdAt).toISOString() };
      return { kind: 'taken', taken: await api.sendTakenMark(mark, signal) };
    }
    case 'withdrawal':
      await api.withdraw(key, signal);
      return { kind: 'withdrawal', key };
  }
}

async function deliverPost(item: PostItem, attempt: Attempt): Promise<Delivery> {
  const { text, photos, isQuestion, outing, species } = item.content;
  const uploads = await uploadMissingPhotos(item, attempt);
  const hasWaited = attempt.now() - item.createdAt > LONG_WAIT_MS;
  const body = {
    text,
    photoUrls: photos.flatMap(({ name }) => uploads[name] ?? []),
    photoDescriptions: photos.map(({ description }) => description),
    isQuestion,
    outingId: outing?.id,
    speciesTagId: species?.id,
    writtenAt: hasWaited ? new Date(item.createdAt).toISOString() : undefined,
    edition: item.edition,
  };
  try {
    return { kind: 'post', post: await attempt.api.sendPost(item.key, body, attempt.signal) };
  } catch (error) {
    const missing = (error instanceof ApiError && error.body?.missingPhotoUrls) || [];
    const kept = Object.entries(uploads).filter(([, url]) => !missing.includes(url));
    // Only a photo from an earlier attempt can have been swept, which also bounds the recursion.
    if (!Object.values(item.uploads).some((url) => missing.includes(url))) throw error;
    const reduced = { ...item, uploads: Object.fromEntries(kept) };
    await attempt.remember(reduced);
    return deliverPost(reduced, attempt);
  }
}

async function uploadMissingPhotos(item: PostItem, attempt: Attempt): Promise<PostItem['uploads']> {
  const { api, signal } = attempt;
  const { photos } = item.content;
  let { uploads } = item;
  for (const [index, { name }] of photos.entries()) {
    if (uploads[name]) continue;
    const onProgress = (fraction: number): void =>
      attempt.onProgress((index + fraction) / photos.length);
    onProgress(0);
    uploads = { ...uploads, [name]: await api.uploadPhoto(name, { signal, onProgress }) };
    await attempt.remember({ ...item, uploads });
    onProgress(1);
  }
  return uploads;
}
