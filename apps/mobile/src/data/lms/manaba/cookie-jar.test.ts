import { createCookieJar } from './cookie-jar';

const PAGE_URL = new URL('https://idp.example/idp/login');
const NOW = Date.UTC(2027, 0, 26);

function getHeaderAfterStoring(headers: string[], url = PAGE_URL): string | null {
  const cookieJar = createCookieJar(() => NOW);
  headers.forEach((header) => cookieJar.storeCookies(PAGE_URL, header));
  return cookieJar.getCookieHeader(url);
}

it('splits cookies that iOS joined with commas, despite the comma in Expires', () => {
  const header = 'a=1; Expires=Wed, 27 Jan 2027 00:00:00 GMT; Path=/, b=2; HttpOnly';
  expect(getHeaderAfterStoring([header])).toBe('a=1; b=2');
});

it('returns a value without decoding it', () => {
  expect(getHeaderAfterStoring(['a=ss%3Amem'])).toBe('a=ss%3Amem');
});

it.each(['a=; Max-Age=0', 'a=; Expires=Mon, 01 Jan 2001 00:00:00 GMT'])(
  'deletes a cookie on "%s"',
  (header) => {
    expect(getHeaderAfterStoring(['a=1', header])).toBeNull();
  },
);

it('prefers Max-Age to Expires', () => {
  const header = 'a=1; Max-Age=60; Expires=Mon, 01 Jan 2001 00:00:00 GMT';
  expect(getHeaderAfterStoring([header])).toBe('a=1');
});

it('stops sending a cookie when its Max-Age has passed', () => {
  let now = NOW;
  const cookieJar = createCookieJar(() => now);
  cookieJar.storeCookies(PAGE_URL, 'a=1; Max-Age=60');
  now += 60_000;
  expect(cookieJar.getCookieHeader(PAGE_URL)).toBeNull();
});

it('sends no cookie to another origin, whatever its Domain', () => {
  const url = new URL('https://other.idp.example/idp/login');
  expect(getHeaderAfterStoring(['a=1; Domain=idp.example'], url)).toBeNull();
});

it('sends no cookie outside its path', () => {
  expect(getHeaderAfterStoring(['a=1; Path=/idp'], new URL('https://idp.example/idp2'))).toBeNull();
});
