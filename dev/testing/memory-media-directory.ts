import type { MediaDirectory } from '@/sync/media-directory';

/** Files as blobs. A source URI is anything that `fetch` reads, such as a data URI. */
export function createMemoryMediaDirectory(files = new Map<string, Blob>()): MediaDirectory {
  return {
    getUri: (fileName) => `file:///media/${fileName}`,
    async copyFile(sourceUri, fileName) {
      const blob = await (await fetch(sourceUri)).blob();
      files.set(fileName, blob);
      return blob.size;
    },
    writeFile: async (fileName, bytes, type) =>
      void files.set(fileName, new Blob([bytes], { type })),
    getFormFile: (fileName) => files.get(fileName) ?? null,
    deleteFile: async (fileName) => void files.delete(fileName),
    deleteAll: async () => files.clear(),
  };
}
