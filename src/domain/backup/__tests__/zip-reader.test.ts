import { Zip } from 'fflate';

import { ZipWriter } from '@/domain/export/zip-writer';
import { collectBytes, openMemoryFile } from '@dev/testing/memory-file';

import { ZipReader } from '../zip-reader';

const CONTENT = new Uint8Array([1, 2, 3]);

test('reads an archive with more than 65,535 entries', async () => {
  const archive = await collectBytes(async (write) => {
    const zip = new ZipWriter(write);
    for (let index = 0; index < 65_540; index += 1) await zip.addFile(`${index}`, CONTENT);
    await zip.close();
  });
  const zip = await ZipReader.open(openMemoryFile(archive));
  expect(await zip.readEntry('65539')).toEqual(CONTENT);
});

test('reads an entry that starts beyond 4 GB', async () => {
  // Every large entry is the same buffer, with a made-up checksum, and none of them is read.
  const filler = new Uint8Array(2 ** 26);
  const chunks = [];
  const writer = new Zip((_, chunk) => chunks.push(chunk));
  for (let index = 0; index < 65; index += 1) {
    const entry = { filename: `${index}`, size: filler.length, crc: 0, compression: 0 };
    writer.add(entry);
    entry.ondata(null, filler, true);
  }
  const lastEntry = { filename: 'last', size: CONTENT.length, crc: 0x55bc801d, compression: 0 };
  writer.add(lastEntry);
  lastEntry.ondata(null, CONTENT, true);
  writer.end();
  const byteCount = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  const tail = new Uint8Array(Buffer.concat(chunks.slice(chunks.lastIndexOf(filler))));
  const tailOffset = byteCount - tail.length;

  const zip = await ZipReader.open({
    byteCount,
    read: (offset, count) => openMemoryFile(tail).read(offset - tailOffset, count),
  });

  expect(await zip.readEntry('last')).toEqual(CONTENT);
});
