import type { AxiosInstance } from 'axios';
import type { OutboxApi, UploadOptions } from './ports';

export function createOutboxApi(
  client: AxiosInstance,
  upload: (client: AxiosInstance, name: string, options: UploadOptions) => Promise<string>,
): OutboxApi {
  async function post<Answer>(
    path: string,
    body: object,
    signal: AbortSignal,
    key?: string,
  ): Promise<Answer> {
    const headers = { 'Idempotency-Key': key };
    const { data } = await client.post<Answer>(path, body, { signal, headers });
    // A reply that is cut short on its way reaches us as text.
    if (typeof data !== 'object') throw new Error('The reply was incomplete.');
    return data;
  }

  return {
    uploadPhoto: (name, options) => upload(client, name, options),
    sendPost: (key, body, signal) => post('/posts', body, signal, key),
    sendComment: (key, body, signal) => post('/comments', body, signal, key),
    sendLike: (postId, wish, signal) => post(`/posts/${postId}/like`, wish, signal),
    sendTakenMark: (mark, signal) => post('/taken', mark, signal),
    async withdraw(key, signal) {
      await client.delete(`/submissions/${key}`, { signal });
    },
  };
}
