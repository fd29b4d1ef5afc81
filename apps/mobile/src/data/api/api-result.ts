export type ApiFailure =
  | { kind: 'network' }
  | { kind: 'timeout' }
  | { kind: 'http_status'; status: number }
  | { kind: 'invalid_body'; reason: 'not_json' | 'schema_mismatch' | 'too_large' };

export type ApiResult<Body> = { kind: 'ok'; body: Body } | ApiFailure;

/** `totalBytes` is null when the response does not state its length. */
export type DownloadProgress = { loadedBytes: number; totalBytes: number | null };

/** Returns text for the local log. */
export function describeApiFailure(failure: ApiFailure): string {
  switch (failure.kind) {
    case 'network':
      return 'network error';
    case 'timeout':
      return 'timeout';
    case 'http_status':
      return `HTTP ${failure.status}`;
    case 'invalid_body':
      return `invalid body (${failure.reason})`;
  }
}
