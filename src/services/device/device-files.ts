import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { Files } from '../files';

export const deviceFiles: Files = {
  async pickFiles({ contentTypes = ['*/*'], isMultiple = false } = {}) {
    const options = { type: contentTypes, multiple: isMultiple, base64: false };
    const { assets } = await getDocumentAsync(options);
    return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
      uri,
      name,
      contentType: mimeType ?? '',
      byteCount: size ?? null,
    }));
  },
  readBytes: (uri) => new File(uri).bytes(),
  readDataUri: async (uri, contentType) =>
    `data:${contentType};base64,${await new File(uri).base64()}`,
};
