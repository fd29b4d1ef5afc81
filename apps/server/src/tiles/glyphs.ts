import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { FONT_STACK } from './map-layers.ts';

/** Returns null when the font or the range is absent. */
export type GlyphReader = (fontStack: string, range: string) => Promise<Buffer | null>;

/** Serves only the files that `glyphDirectory` lists at startup, so no request selects a path. */
export async function createGlyphReader(glyphDirectory: string): Promise<GlyphReader> {
  const fontDirectory = join(glyphDirectory, FONT_STACK);
  const fileNames = new Set(await readdir(fontDirectory));

  return async (fontStack, range) => {
    const fileName = `${range}.pbf`;
    if (fontStack !== FONT_STACK || !fileNames.has(fileName)) return null;
    return readFile(join(fontDirectory, fileName));
  };
}
