import type { AxiosAdapter } from 'axios';

import { ManabaError } from './manaba-error.ts';

const MAX_PAGE_BYTE_COUNT = 2 * 1024 * 1024;

type FetchResponse = Pick<Response, 'status' | 'statusText' | 'headers' | 'body'>;

/** The subset of `fetch` that both `expo/fetch` and Node provide. */
export type Fetch = (
  url: string,
  init: {
    method: string;
    headers: Record<string, string>;
    body: string | undefined;
    redirect: 'manual';
    credentials: 'omit';
    signal: AbortSignal;
  },
) => Promise<FetchResponse>;

/**
 * On React Native, axios's XHR adapter follows redirects and its fetch adapter drops
 * `credentials: 'omit'`. Both would use the system's cookie jar, so neither is usable here.
 */
export function createFetchAdapter(fetch: Fetch, signal: AbortSignal): AxiosAdapter {
  return async (config) => {
    try {
      const response = await fetch(String(config.url), {
        method: String(config.method).toUpperCase(),
        headers: config.headers.toJSON(true),
        body: config.data,
        redirect: 'manual',
        credentials: 'omit',
        signal,
      });
      return {
        config,
        status: response.status,
        statusText: response.statusText,
        headers: {
          location: response.headers.get('location'),
          'set-cookie': [response.headers.get('set-cookie') ?? ''],
        },
        data: await readBody(response),
      };
    } catch (error) {
      if (error instanceof ManabaError) throw error;
      throw new ManabaError(signal.aborted ? 'timeout' : 'network');
    }
  };
}

async function readBody({ body }: FetchResponse): Promise<string> {
  if (body === null) return '';
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.byteLength;
    if (byteCount > MAX_PAGE_BYTE_COUNT) {
      await reader.cancel();
      throw new ManabaError('page_too_large');
    }
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text + decoder.decode();
}
