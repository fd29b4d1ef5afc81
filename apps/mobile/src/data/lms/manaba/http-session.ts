import { Axios } from 'axios';

import type { CookieJar } from './cookie-jar.ts';
import { createFetchAdapter, type Fetch } from './fetch-adapter.ts';
import { ManabaError } from './manaba-error.ts';

/** A sign-in takes about 10 requests. */
const MAX_REQUEST_COUNT = 30;

export type ManabaOrigins = { manabaOrigin: string; idpOrigin: string };

export type Page = { url: URL; status: number; html: string; redirectLocation: string | null };

export type HttpSession = {
  /** Sends one GET and does not follow a redirect. */
  requestPage: (url: URL) => Promise<Page>;
  /** Sends a GET, or a POST of `fields`, and follows redirects. */
  navigate: (url: URL, fields?: URLSearchParams) => Promise<Page>;
};

type HttpSessionOptions = ManabaOrigins & {
  fetch: Fetch;
  cookieJar: CookieJar;
  signal: AbortSignal;
};

/** Sends requests to the two origins only. Any other origin throws before a request is made. */
export function createHttpSession(options: HttpSessionOptions): HttpSession {
  const { manabaOrigin, idpOrigin, fetch, cookieJar, signal } = options;
  const axios = new Axios({ adapter: createFetchAdapter(fetch, signal) });
  let requestCount = 0;

  async function requestPage(url: URL, fields?: URLSearchParams): Promise<Page> {
    if (url.origin !== manabaOrigin && url.origin !== idpOrigin) {
      throw new ManabaError('untrusted_origin');
    }
    requestCount += 1;
    if (requestCount > MAX_REQUEST_COUNT) throw new ManabaError('too_many_requests');

    const { status, headers, data } = await axios.request<string>({
      url: url.href,
      method: fields ? 'post' : 'get',
      data: fields?.toString(),
      headers: {
        Accept: 'text/html',
        // A list from the system's HTTP cache would mark newer items done.
        'Cache-Control': 'no-cache',
        Cookie: cookieJar.getCookieHeader(url),
        'Content-Type': fields ? 'application/x-www-form-urlencoded' : null,
      },
    });
    headers['set-cookie']?.forEach((header) => cookieJar.storeCookies(url, header));
    const isRedirect = status >= 300 && status < 400 && typeof headers.location === 'string';
    return { url, status, html: data, redirectLocation: isRedirect ? headers.location : null };
  }

  async function navigate(url: URL, fields?: URLSearchParams): Promise<Page> {
    const page = await requestPage(url, fields);
    if (page.redirectLocation === null) return page;
    // A 307 or 308 also continues as a GET, so a redirect never repeats the password.
    return navigate(resolveUrl(page.redirectLocation, url));
  }

  return { requestPage, navigate };
}

export function resolveUrl(reference: string, baseUrl: URL): URL {
  if (!URL.canParse(reference, baseUrl.href)) throw new ManabaError('unexpected_page');
  return new URL(reference, baseUrl.href);
}
