import type { Comment, Post } from '@nature-guide/contract';
import { ApiError } from '../api/client';
import type { Delivery, OutboxItem, WrittenItem } from './items';
import type { OutboxApi } from './ports';
import type { Progress } from './storedQueue';

/** Only a post that waited this long says when it was written. */
const LONG_WAIT_MS = 60 * 60 * 1000;

export interface Attempt {
  api: OutboxApi;
  signal: AbortSignal;
  now(): number;
  deviceId: Promise<string>;
  onProgress(fraction: number): void;
  remember(progress: Progress): Promise<void>;
}

const refusal = (code: string, message: string): ApiError =>
  new ApiError('refused', null, { code, message });

export function deliveryOf(arrived: Post | Comment): Delivery {
  return 'postId' in arrived
    ? { kind: 'comment', comment: arrived }
    : { kind: 'post', post: arrived };
}

/** Makes one attempt to bring an item to the server. Repeating it is always safe. */
export async function deliver(item: OutboxItem, attempt: Attempt): Promise<Delivery> {
  const { api, signal } = attempt;
  const { key, edition } = item;
  switch (item.kind) {
    case 'post':
    case 'comment': {
      const arrived = await sendWithPhotos(item, attempt);
      if (edition > 0 && arrived.status === 'deleted') {
        throw refusal('not_found', `This ${item.kind} has been deleted, so it cannot be changed.`);
      }
      return deliveryOf(arrived);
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

async function sendWithPhotos(item: WrittenItem, attempt: Attempt): Promise<Post | Comment> {
  const uploads = await uploadMissingPhotos(item, attempt);
  await attempt.remember({ sentEdition: item.edition });
  try {
    return await send({ ...item, uploads }, attempt);
  } catch (error) {
    const missing = (error instanceof ApiError && error.body?.missingPhotoUrls) || [];
    if (item.content.photos.some(({ published }) => published && missing.includes(published.url))) {
      const message = 'One of its photos was removed on another device. Tap Edit to take it out.';
      throw refusal('photo_lost', message);
    }
    // Only a photo from an earlier attempt can have been swept, which also bounds the recursion.
    if (!Object.values(item.uploads).some((url) => missing.includes(url))) throw error;
    const kept = Object.entries(uploads).filter(([, url]) => !missing.includes(url));
    const progress = { uploads: Object.fromEntries(kept) };
    await attempt.remember(progress);
    return sendWithPhotos({ ...item, ...progress }, attempt);
  }
}

function send(item: WrittenItem, { api, signal, now }: Attempt): Promise<Post | Comment> {
  const { text, photos, species } = item.content;
  const shared = {
    text,
    photoUrls: photos.flatMap(({ name, published }) => published?.url ?? item.uploads[name] ?? []),
    photoDescriptions: photos.map(({ description }) => description),
    speciesTagId: species?.id,
    edition: item.edition,
    baseEdition: item.baseEdition,
    device: item.series,
  };
  if (item.kind === 'comment') {
    const { postId, isAnswer } = item.content;
    return api.sendComment(item.key, { ...shared, postId, isAnswer }, signal);
  }
  const { isQuestion, outing, seenOn, hidePlace } = item.content;
  const hasWaited = !item.isPublished && now() - item.createdAt > LONG_WAIT_MS;
  const post = {
    ...shared,
    isQuestion,
    hidePlace,
    outingId: outing?.id,
    seenOn: seenOn ?? undefined,
    writtenAt: hasWaited ? new Date(item.createdAt).toISOString() : undefined,
  };
  return api.sendPost(item.key, post, signal);
}

async function uploadMissingPhotos(
  item: WrittenItem,
  attempt: Attempt,
): Promise<WrittenItem['uploads']> {
  const { api, signal } = attempt;
  const photos = item.content.photos.filter(({ published }) => !published);
  let { uploads } = item;
  for (const [index, { name }] of photos.entries()) {
    if (uploads[name]) continue;
    const onProgress = (fraction: number): void =>
      attempt.onProgress((index + fraction) / photos.length);
    onProgress(0);
    uploads = { ...uploads, [name]: await api.uploadPhoto(name, { signal, onProgress }) };
    await attempt.remember({ uploads });
    onProgress(1);
  }
  return uploads;
}
