import type { Instant } from '@campus/domain/time';
import { parseSetCookie, type Cookie } from 'set-cookie-parser';

export type CookieJar = {
  /** `setCookieHeader` may hold several cookies joined with commas, as iOS reports them. */
  storeCookies: (url: URL, setCookieHeader: string) => void;
  /** Returns null when no cookie applies to `url`. */
  getCookieHeader: (url: URL) => string | null;
};

type StoredCookie = {
  origin: string;
  path: string;
  name: string;
  value: string;
  expiresAt: Instant;
};

/** Ignores the `Domain` attribute: a cookie returns only to the origin that set it. */
export function createCookieJar(getNow: () => Instant): CookieJar {
  const cookiesByKey = new Map<string, StoredCookie>();

  return {
    storeCookies(url, setCookieHeader) {
      for (const cookie of parseSetCookie(setCookieHeader, { decodeValues: false, silent: true })) {
        const path = cookie.path ?? getDefaultPath(url);
        cookiesByKey.set(`${url.origin} ${path} ${cookie.name}`, {
          origin: url.origin,
          path,
          name: cookie.name,
          value: cookie.value,
          expiresAt: getExpiry(cookie, getNow()),
        });
      }
    },
    getCookieHeader(url) {
      const pairs = [...cookiesByKey.values()]
        .filter((cookie) => cookie.origin === url.origin && cookie.expiresAt > getNow())
        .filter((cookie) => matchesPath(url.pathname, cookie.path))
        .map((cookie) => `${cookie.name}=${cookie.value}`);
      return pairs.length === 0 ? null : pairs.join('; ');
    },
  };
}

function getExpiry(cookie: Cookie, now: Instant): Instant {
  if (cookie.maxAge !== undefined) return now + cookie.maxAge * 1000;
  return cookie.expires?.getTime() ?? Infinity;
}

function getDefaultPath(url: URL): string {
  return url.pathname.slice(0, url.pathname.lastIndexOf('/')) || '/';
}

function matchesPath(requestPath: string, cookiePath: string): boolean {
  const directoryPath = cookiePath.endsWith('/') ? cookiePath : `${cookiePath}/`;
  return requestPath === cookiePath || requestPath.startsWith(directoryPath);
}
