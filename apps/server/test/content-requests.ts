import { randomUUID } from 'node:crypto';

import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';

import type { ContentResponse } from '@campus/domain/api/content';

import type { Database } from '../src/database/database.ts';

export const WAIT_OPTIONS = { timeout: 20_000, interval: 10 };

export async function fetchContent<Item = { id: string }>(
  app: FastifyInstance,
  path: string,
  updatedSince?: string,
): Promise<ContentResponse<Item>> {
  const url = new URL(path, 'http://localhost');
  if (updatedSince) url.searchParams.set('updated_since', updatedSince);
  const response = await app.inject(url.pathname + url.search);
  expect(response.statusCode).toBe(200);
  return response.json();
}

export function listIds({ items }: ContentResponse<{ id: string }>): string[] {
  return items.map((item) => item.id);
}

export async function executeSql(database: Database, statements: string): Promise<void> {
  await sql.raw(statements).execute(database);
}

/**
 * Resolves when `app` serves every transaction that has committed. It detects this by writing a
 * marker into a year of courses that no test reads.
 */
export async function waitUntilCurrent(app: FastifyInstance, database: Database): Promise<void> {
  const marker = randomUUID();
  await database
    .insertInto('courses')
    .values({ academic_year: 2100, code: 'MARKER', title: marker })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ title: marker }))
    .execute();
  await vi.waitFor(async () => {
    expect((await app.inject('/courses?academic_year=2100')).body).toContain(marker);
  }, WAIT_OPTIONS);
}
