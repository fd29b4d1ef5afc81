import { subtle } from 'node:crypto';
import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';

import type { FastifyReply } from 'fastify';

/** A JSON body that is hashed and compressed once, then sent to any number of clients. */
export type PreparedResponse = { body: Buffer; gzipBody: Buffer; etag: string };

const compress = promisify(gzip);
const ACCEPTS_GZIP_PATTERN = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

/** Hashes and compresses in the thread pool, so that other requests are not delayed. */
export async function prepareResponse(
  json: string | Buffer<ArrayBuffer>,
): Promise<PreparedResponse> {
  const body = typeof json === 'string' ? Buffer.from(json) : json;
  const [gzipBody, digest] = await Promise.all([
    compress(body, { level: constants.Z_BEST_COMPRESSION }),
    subtle.digest('SHA-1', body),
  ]);
  return { body, gzipBody, etag: `W/"${Buffer.from(digest).toString('base64url')}"` };
}

/** The ETag plugin turns the reply into a 304 when `If-None-Match` equals `response.etag`. */
export function sendPreparedResponse(
  reply: FastifyReply,
  response: PreparedResponse,
  maxAgeSec: number,
): FastifyReply {
  void reply.headers({
    'content-type': 'application/json; charset=utf-8',
    'cache-control': `public, max-age=${maxAgeSec}`,
    etag: response.etag,
    vary: 'accept-encoding',
  });
  return ACCEPTS_GZIP_PATTERN.test(reply.request.headers['accept-encoding'] ?? '')
    ? reply.header('content-encoding', 'gzip').send(response.gzipBody)
    : reply.send(response.body);
}
