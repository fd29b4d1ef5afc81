import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from './files';

/**
 * On Android the receiving app can still read the file after the share sheet closes, so an export
 * is deleted by the next export, or by the system when it clears the cache.
 */
function createEmptyExportDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

export const phoneFiles: Files = {
  pickFile: async () => {
    // No MIME filter: file providers disagree on the type of a CSV file.
    const { result: file } = await File.pickFileAsync({ multipleFiles: false });
    return file && { name: file.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
  shareFile: async ({ name, mimeType, bytes }) => {
    const file = new File(createEmptyExportDirectory(), name);
    await file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
