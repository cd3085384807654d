import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import compress from '@fastify/compress';
import type { FastifyInstance, FastifyReply } from 'fastify';

const ACCEPTS_GZIP = /\bgzip\b(?!;\s*q=0(\.0*)?\s*(,|$))/;

export async function compressAnswers(app: FastifyInstance): Promise<void> {
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    // Quality 1 takes a third of the default's time, for a feed page that is under a kilobyte
    // longer. The window and the buffer suit a page, since a burst leaves thousands to be collected.
    brotliOptions: {
      chunkSize: 8192,
      params: { [constants.BROTLI_PARAM_QUALITY]: 1, [constants.BROTLI_PARAM_LGWIN]: 16 },
    },
    // Any page of a list is compressed in one go. As streams, thousands would hold their buffers at once.
    syncThreshold: 256 * 1024,
  });
}

/** An answer that many phones ask for, encoded once. */
export interface EncodedJson {
  json: Buffer;
  gzipped: Buffer;
}

export async function encodeJson(body: object): Promise<EncodedJson> {
  const json = Buffer.from(JSON.stringify(body));
  return { json, gzipped: await promisify(gzip)(json) };
}

export function sendEncoded(reply: FastifyReply, { json, gzipped }: EncodedJson): FastifyReply {
  reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
  if (!ACCEPTS_GZIP.test(reply.request.headers['accept-encoding'] ?? '')) return reply.send(json);
  return reply.header('content-encoding', 'gzip').send(gzipped);
}
