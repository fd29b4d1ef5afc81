import type { PickedFile } from '../src/platform/files/files';

export function buildPickedFile(content: string | Uint8Array, name = 'file'): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}
