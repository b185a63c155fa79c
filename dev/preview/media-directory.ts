import type { MediaDirectory } from '@/sync/media-directory';

/** Keeps files in the browser's Cache Storage, and shows them through object URLs. */
export async function openPreviewMediaDirectory(accountId: string): Promise<MediaDirectory> {
  const cacheName = `media-${accountId}`;
  const cache = await caches.open(cacheName);
  const files = new Map<string, { blob: Blob; uri: string }>();

  function indexFile(fileName: string, blob: Blob): void {
    files.set(fileName, { blob, uri: URL.createObjectURL(blob) });
  }

  async function storeBlob(fileName: string, blob: Blob): Promise<void> {
    await cache.put(`/${fileName}`, new Response(blob));
    indexFile(fileName, blob);
  }

  await Promise.all(
    (await cache.keys()).map(async (request) => {
      const response = await cache.match(request);
      if (response) indexFile(new URL(request.url).pathname.slice(1), await response.blob());
    }),
  );

  return {
    getUri: (fileName) => files.get(fileName)?.uri ?? '',
    async copyFile(sourceUri, fileName) {
      const blob = await (await fetch(sourceUri)).blob();
      await storeBlob(fileName, blob);
      return blob.size;
    },
    writeFile: (fileName, bytes, type) => storeBlob(fileName, new Blob([bytes], { type })),
    getFormFile: (fileName) => files.get(fileName)?.blob ?? null,
    async deleteFile(fileName) {
      files.delete(fileName);
      await cache.delete(`/${fileName}`);
    },
    deleteAll: async () => void (await caches.delete(cacheName)),
  };
}
