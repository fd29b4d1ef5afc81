import type { Files, PickedFile, SharedFile } from '@campus/mobile/src/platform/files/files';

function toPickedFile(file: File): PickedFile {
  return { name: file.name, sizeBytes: file.size, readBytes: () => file.bytes() };
}

function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? toPickedFile(file) : null);
    });
    input.click();
  });
}

async function downloadFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  link.click();
  URL.revokeObjectURL(link.href);
}

/** The browser's file chooser replaces the picker, and a download replaces the share sheet. */
export const browserFiles: Files = { pickFile, shareFile: downloadFile };
