import { create as createAxios, isAxiosError } from 'axios';

import type { ApiFailure, ApiResult, DownloadProgress } from './api-result';

const DEFAULT_TIMEOUT_MS = 15_000;
const DEFAULT_MAX_BODY_BYTES = 10_000_000;

export type Validator<Value> = (value: unknown) => value is Value;

export type ApiRequest<Body> = {
  path: string;
  isValidBody: Validator<Body>;
  /** A parameter whose value is null or undefined is omitted. */
  query?: Record<string, string | number | null | undefined>;
  /** Covers the whole exchange, including the body. */
  timeoutMs?: number;
  maxBodyBytes?: number;
  onProgress?: (progress: DownloadProgress) => void;
};

export type ApiClient = {
  /** Resolves with a failure for every network, status and body fault. */
  getJson: <Body>(request: ApiRequest<Body>) => Promise<ApiResult<Body>>;
};

function parseBody<Body>(text: string, isValidBody: Validator<Body>): ApiResult<Body> {
  let body: unknown;
  try {
    body = JSON.parse(text);
  } catch (error) {
    if (error instanceof SyntaxError) return { kind: 'invalid_body', reason: 'not_json' };
    throw error;
  }
  if (!isValidBody(body)) return { kind: 'invalid_body', reason: 'schema_mismatch' };
  return { kind: 'ok', body };
}

export function createApiClient(baseUrl: string): ApiClient {
  const http = createAxios({
    baseURL: baseUrl,
    headers: { Accept: 'application/json' },
    responseType: 'text',
    validateStatus: null,
  });

  async function downloadText(request: ApiRequest<unknown>): Promise<ApiResult<string>> {
    const { timeoutMs = DEFAULT_TIMEOUT_MS, maxBodyBytes = DEFAULT_MAX_BODY_BYTES } = request;
    const controller = new AbortController();
    let failure: ApiFailure = { kind: 'network' };
    function abortRequest(cause: ApiFailure) {
      failure = cause;
      controller.abort();
    }

    // The `timeout` and `maxContentLength` options of axios differ between its adapters.
    const timer = setTimeout(() => abortRequest({ kind: 'timeout' }), timeoutMs);
    try {
      const { status, data } = await http.get<string>(request.path, {
        params: request.query,
        signal: controller.signal,
        onDownloadProgress: ({ loaded, total }) => {
          if (loaded > maxBodyBytes) abortRequest({ kind: 'invalid_body', reason: 'too_large' });
          else request.onProgress?.({ loadedBytes: loaded, totalBytes: total || null });
        },
      });
      if (status !== 200) return { kind: 'http_status', status };
      // Progress events are throttled and can count compressed bytes.
      if (data.length > maxBodyBytes) return { kind: 'invalid_body', reason: 'too_large' };
      return { kind: 'ok', body: data };
    } catch (error) {
      if (isAxiosError(error)) return failure;
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async getJson(request) {
      const result = await downloadText(request);
      return result.kind === 'ok' ? parseBody(result.body, request.isValidBody) : result;
    },
  };
}
