import type { RandomAccessFile } from '@/domain/backup/zip-reader';
import type { Bytes, WriteBytes } from '@/domain/export/zip-writer';

/** Runs an export and returns everything that it wrote. */
export async function collectBytes(
  writeContent: (write: WriteBytes) => Promise<unknown>,
): Promise<Bytes> {
  const chunks: Bytes[] = [];
  await writeContent(async (bytes) => void chunks.push(bytes));
  return new Uint8Array(Buffer.concat(chunks));
}

export function openMemoryFile(bytes: Bytes): RandomAccessFile {
  return {
    byteCount: bytes.length,
    read: async (offset, byteCount) => bytes.slice(offset, offset + byteCount),
  };
}
