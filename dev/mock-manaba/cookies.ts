import type { FastifyRequest } from 'fastify';

// The app's Jest tests start this mock, and Jest cannot run @fastify/cookie's dynamic import.
export function readCookies(request: FastifyRequest): Record<string, string | undefined> {
  const pairs = request.headers.cookie?.split('; ') ?? [];
  return Object.fromEntries(pairs.map((pair) => pair.split('=')));
}

export function formatCookie(name: string, value: string, path: string): string {
  return `${name}=${value}; Path=${path}; HttpOnly`;
}

export function formatExpiredCookie(name: string, path: string): string {
  return `${name}=; Expires=Mon, 01 Jan 2001 00:00:00 GMT; Path=${path}`;
}
