import type { AxiosInstance } from 'axios';
import type { UploadOptions } from '../outbox/ports';
import { photoFiles } from './files';
import { transferPhoto } from './transfer';

/** Uploads a photo from the device's photo store, and gives its URL on the server. */
export async function uploadPhoto(
  client: AxiosInstance,
  name: string,
  options: UploadOptions = {},
): Promise<string> {
  return transferPhoto(client, await photoFiles.part(name), options);
}
