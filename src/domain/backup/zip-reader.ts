import { inflateSync, strFromU8, ZipPassThrough } from 'fflate';

import type { Bytes } from '../export/zip-writer';

// fflate's streaming `Unzip` finds the end of an entry by searching its content for a header
// signature, which a photo can contain by chance, and it verifies no checksum. This reader follows
// the central directory instead. Offsets are those of PKWARE's APPNOTE.TXT, section 4.3.

const END_SIGNATURE = 0x06054b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const END_BYTE_COUNT = 22;
const MAX_COMMENT_BYTE_COUNT = 0xffff;
const ZIP64_LOCATOR_BYTE_COUNT = 20;
const ZIP64_END_BYTE_COUNT = 56;
const DIRECTORY_HEADER_BYTE_COUNT = 46;
const LOCAL_HEADER_BYTE_COUNT = 30;
const ZIP64_FIELD_ID = 1;
/** A 32-bit field with this value is stored in the ZIP64 extra field. */
const ZIP64_MARKER = 0xffffffff;
const STORED_METHOD = 0;

/** An entry and the directory are each read whole, so this bounds the memory in use. */
const MAX_ENTRY_BYTE_COUNT = 64 * 1024 * 1024;

export interface RandomAccessFile {
  byteCount: number;
  read(offset: number, byteCount: number): Promise<Bytes>;
}

interface ZipEntry {
  method: number;
  checksum: number;
  byteCount: number;
  compressedByteCount: number;
  headerOffset: number;
}

class InvalidZipError extends Error {}

function toView(bytes: Bytes): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

/** fflate exposes its CRC-32 only through this class. */
function computeChecksum(bytes: Bytes): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  stream.push(bytes, true);
  return stream.crc >>> 0;
}

async function readRange(file: RandomAccessFile, offset: number, count: number): Promise<Bytes> {
  if (count > MAX_ENTRY_BYTE_COUNT || offset + count > file.byteCount) {
    throw new InvalidZipError(`Cannot read ${count} bytes at offset ${offset}`);
  }
  return file.read(offset, count);
}

async function readDirectory(file: RandomAccessFile): Promise<Bytes> {
  const tailByteCount = Math.min(file.byteCount, END_BYTE_COUNT + MAX_COMMENT_BYTE_COUNT);
  const tail = toView(await readRange(file, file.byteCount - tailByteCount, tailByteCount));
  let endOffset = tailByteCount - END_BYTE_COUNT;
  while (endOffset >= 0 && tail.getUint32(endOffset, true) !== END_SIGNATURE) endOffset -= 1;
  if (endOffset < 0) throw new InvalidZipError('The end of the central directory is missing');

  const locatorOffset = endOffset - ZIP64_LOCATOR_BYTE_COUNT;
  if (locatorOffset < 0 || tail.getUint32(locatorOffset, true) !== ZIP64_LOCATOR_SIGNATURE) {
    return readRange(
      file,
      tail.getUint32(endOffset + 16, true),
      tail.getUint32(endOffset + 12, true),
    );
  }
  const zip64EndOffset = getUint64(tail, locatorOffset + 8);
  const zip64End = toView(await readRange(file, zip64EndOffset, ZIP64_END_BYTE_COUNT));
  return readRange(file, getUint64(zip64End, 48), getUint64(zip64End, 40));
}

function applyZip64Field(entry: ZipEntry, extraFields: DataView): void {
  for (let offset = 0; offset + 4 <= extraFields.byteLength;) {
    if (extraFields.getUint16(offset, true) === ZIP64_FIELD_ID) {
      const names = (['byteCount', 'compressedByteCount', 'headerOffset'] as const).filter(
        (name) => entry[name] === ZIP64_MARKER,
      );
      names.forEach((name, index) => {
        entry[name] = getUint64(extraFields, offset + 4 + index * 8);
      });
    }
    offset += 4 + extraFields.getUint16(offset + 2, true);
  }
}

function parseDirectory(directory: Bytes): Map<string, ZipEntry> {
  const view = toView(directory);
  const entries = new Map<string, ZipEntry>();
  for (let offset = 0; offset < directory.length;) {
    if (view.getUint32(offset, true) !== DIRECTORY_HEADER_SIGNATURE) {
      throw new InvalidZipError(`No directory header at offset ${offset}`);
    }
    const nameStart = offset + DIRECTORY_HEADER_BYTE_COUNT;
    const extraStart = nameStart + view.getUint16(offset + 28, true);
    const commentStart = extraStart + view.getUint16(offset + 30, true);
    const entry = {
      method: view.getUint16(offset + 10, true),
      checksum: view.getUint32(offset + 16, true),
      compressedByteCount: view.getUint32(offset + 20, true),
      byteCount: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    };
    applyZip64Field(entry, toView(directory.subarray(extraStart, commentStart)));
    entries.set(strFromU8(directory.subarray(nameStart, extraStart)), entry);
    offset = commentStart + view.getUint16(offset + 32, true);
  }
  return entries;
}

/** Reads the entries of a ZIP or ZIP64 file one at a time. */
export class ZipReader {
  private constructor(
    private readonly file: RandomAccessFile,
    readonly entries: ReadonlyMap<string, ZipEntry>,
  ) {}

  static async open(file: RandomAccessFile): Promise<ZipReader> {
    return new ZipReader(file, parseDirectory(await readDirectory(file)));
  }

  /** Rejects unless the entry exists and its content matches its checksum. */
  async readEntry(name: string): Promise<Bytes> {
    const entry = this.entries.get(name);
    if (!entry) throw new InvalidZipError(`Entry ${name} is missing`);
    const { method, checksum, byteCount, compressedByteCount, headerOffset } = entry;
    if (byteCount > MAX_ENTRY_BYTE_COUNT) {
      throw new InvalidZipError(`Entry ${name} has ${byteCount} bytes`);
    }

    const header = toView(await readRange(this.file, headerOffset, LOCAL_HEADER_BYTE_COUNT));
    const headerByteCount =
      LOCAL_HEADER_BYTE_COUNT + header.getUint16(26, true) + header.getUint16(28, true);
    const content = await readRange(this.file, headerOffset + headerByteCount, compressedByteCount);
    const bytes =
      method === STORED_METHOD ? content : inflateSync(content, { out: new Uint8Array(byteCount) });
    if (computeChecksum(bytes) !== checksum) {
      throw new InvalidZipError(`Entry ${name} does not match its checksum`);
    }
    return bytes;
  }
}
