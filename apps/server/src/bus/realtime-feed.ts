import bindings from 'gtfs-realtime-bindings';

import type { RealtimeMessage } from '@campus/domain/bus/realtime-message';

const MAX_FEED_BYTES = 2_000_000;

const { FeedMessage } = bindings.transit_realtime;

/** The message omits the URL, which can contain an API key. */
export class RealtimeFeedError extends Error {
  override name = 'RealtimeFeedError';
}

export function decodeRealtimeMessage(bytes: Uint8Array): RealtimeMessage {
  try {
    // A decoded message reads an absent `delay` as 0; its plain object omits the field.
    const message = FeedMessage.toObject(FeedMessage.decode(bytes), {
      longs: Number,
      enums: String,
    });
    return { header: message.header, entity: message.entity };
  } catch (error) {
    throw new RealtimeFeedError('The body is not a GTFS Realtime message.', { cause: error });
  }
}

async function readLimitedBody(response: Response): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_FEED_BYTES) {
      throw new RealtimeFeedError(`The body exceeds the limit of ${MAX_FEED_BYTES} bytes.`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** `signal` aborts the whole exchange, including the body. */
export async function fetchRealtimeMessage(
  url: string,
  signal: AbortSignal,
): Promise<RealtimeMessage> {
  const response = await fetch(url, { signal });
  if (!response.ok) {
    await response.body?.cancel();
    throw new RealtimeFeedError(`The feed returned HTTP ${response.status}.`);
  }
  return decodeRealtimeMessage(await readLimitedBody(response));
}
