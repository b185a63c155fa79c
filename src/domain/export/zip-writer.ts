import { Zip, ZipPassThrough } from 'fflate';

export type Bytes = Uint8Array<ArrayBuffer>;

/** Appends to a file. */
export type WriteBytes = (bytes: Bytes) => Promise<void>;

/**
 * Writes a ZIP one entry at a time. It uses fflate's synchronous classes, because the asynchronous
 * ones need workers. fflate switches to ZIP64 beyond 4 GB or 65,535 entries.
 * Entries are stored: without a JIT compiler, deflating takes four fifths of an export's time.
 */
export class ZipWriter {
  private readonly pendingChunks: Bytes[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.pendingChunks.push(chunk);
  });

  constructor(private readonly writeBytes: WriteBytes) {}

  addFile(name: string, bytes: Bytes): Promise<void> {
    const entry = new ZipPassThrough(name);
    this.zip.add(entry);
    entry.push(bytes, true);
    return this.flushChunks();
  }

  async addStream(name: string, writeContent: (write: WriteBytes) => Promise<void>): Promise<void> {
    const entry = new ZipPassThrough(name);
    this.zip.add(entry);
    await writeContent((bytes) => {
      entry.push(bytes);
      return this.flushChunks();
    });
    entry.push(new Uint8Array(), true);
    await this.flushChunks();
  }

  close(): Promise<void> {
    this.zip.end();
    return this.flushChunks();
  }

  private async flushChunks(): Promise<void> {
    for (const chunk of this.pendingChunks.splice(0)) await this.writeBytes(chunk);
  }
}
