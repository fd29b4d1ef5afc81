import type { Files, PickedFile, SharedFile } from '../../src/platform/files/files';

export type FakeFiles = Files & {
  sharedFiles: SharedFile[];
  /** Queues the result of one `pickFile`, which is canceled when the queue is empty. */
  queuePickedFile: (name: string, bytes: Uint8Array) => void;
};

export function createFakeFiles(): FakeFiles {
  const queuedFiles: PickedFile[] = [];
  const sharedFiles: SharedFile[] = [];
  return {
    sharedFiles,
    queuePickedFile: (name, bytes) =>
      void queuedFiles.push({ name, sizeBytes: bytes.length, readBytes: async () => bytes }),
    pickFile: async () => queuedFiles.shift() ?? null,
    shareFile: async (file) => void sharedFiles.push(file),
  };
}
