import { deflateSync, Zip, ZipPassThrough } from 'fflate';

export type Bytes = Uint8Array<ArrayBuffer>;

/** Appends to a file. */
export type WriteBytes = (bytes: Bytes) => Promise<void>;

/** Records compress almost as well at this level as at the default, in half the time. */
const DEFLATE_OPTIONS = { level: 3 } as const;

/** `Zip` retains every entry until the end, and a `ZipDeflate` would retain its buffers with it. */
class CompressedEntry extends ZipPassThrough {
  compression = 8;

  protected process(chunk: Bytes): void {
    this.ondata(null, deflateSync(chunk, DEFLATE_OPTIONS), true);
  }
}

/**
 * Writes a ZIP one entry at a time. It uses fflate's synchronous classes, because the asynchronous
 * ones need workers. fflate switches to ZIP64 beyond 4 GB or 65,535 entries.
 */
export class ZipWriter {
  private readonly pendingChunks: Bytes[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.pendingChunks.push(chunk);
  });

  constructor(private readonly writeBytes: WriteBytes) {}

  /** For content that is already compressed, such as a photo. */
  addStoredFile(name: string, bytes: Bytes): Promise<void> {
    return this.addEntry(new ZipPassThrough(name), bytes);
  }

  addCompressedFile(name: string, bytes: Bytes): Promise<void> {
    return this.addEntry(new CompressedEntry(name), bytes);
  }

  /** Stored, not compressed: without a JIT compiler, deflating dominates the time of an export. */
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

  private addEntry(entry: ZipPassThrough, bytes: Bytes): Promise<void> {
    this.zip.add(entry);
    entry.push(bytes, true);
    return this.flushChunks();
  }

  private async flushChunks(): Promise<void> {
    for (const chunk of this.pendingChunks.splice(0)) await this.writeBytes(chunk);
  }
}
