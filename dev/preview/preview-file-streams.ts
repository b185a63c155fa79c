import type { FileStreams } from '@/services/file-streams';

import { downloadContent } from './download';

/** Blobs stand in for files, and a download for the share sheet. */
export const previewFileStreams: FileStreams = {
  async shareStream({ fileName, contentType }, writeContent) {
    const chunks: BlobPart[] = [];
    await writeContent(async (bytes) => void chunks.push(bytes));
    downloadContent(new Blob(chunks), fileName, contentType);
  },
  async openPickedFile(uri) {
    const blob = await (await fetch(uri)).blob();
    return {
      byteCount: blob.size,
      read: async (offset, byteCount) =>
        new Uint8Array(await blob.slice(offset, offset + byteCount).arrayBuffer()),
      close: () => URL.revokeObjectURL(uri),
    };
  },
};
