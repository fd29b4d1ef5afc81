import { expect, it } from 'vitest';

import { serializeContent } from './serialize-content.ts';

it.each([0, 1, 100, 101, 250])(
  'gives the text of JSON.stringify for %i items',
  async (itemCount) => {
    const items = Array.from({ length: itemCount }, (_, index) => ({
      id: index,
      title: '「"情報"」',
    }));
    const response = { items, deletedIds: ['2026:A'], cursor: 'cursor', isFullSnapshot: false };
    expect((await serializeContent(response)).toString()).toBe(JSON.stringify(response));
  },
);
