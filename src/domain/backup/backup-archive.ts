import { strFromU8 } from 'fflate';
import { z } from 'zod';

import { MAX_FILE_BYTE_COUNT } from '@/api/sync-api';
import { recordSchemas, type RecordType, type Row } from '@/database/record-types';

import type { Bytes } from '../export/zip-writer';
import { trackProgress, type AdvanceProgress, type ProgressOptions } from '../progress';
import { RuleError } from '../rule-error';
import {
  BACKUP_VERSION,
  MANIFEST_NAME,
  manifestHeaderSchema,
  manifestSchema,
  PAGE_PROGRESS_BYTE_COUNT,
  type Manifest,
} from './backup-format';
import { ZipReader, type RandomAccessFile } from './zip-reader';

const ZIP_PREFIX = 'PK';

/** Stamps are compared as text, so they must have the form that `toISOString` writes. */
const stampSchema = z.object({ id: z.uuid(), updatedAt: z.iso.datetime({ precision: 3 }) });

/** Any failure to read or validate the archive's content means the same to the keeper. */
async function readOrRefuse<Result>(read: () => Promise<Result>): Promise<Result> {
  try {
    return await read();
  } catch {
    throw new RuleError('data.restore.errors.damaged');
  }
}

async function readJson(zip: ZipReader, name: string): Promise<unknown> {
  return JSON.parse(strFromU8(await zip.readEntry(name)));
}

/** A backup's validated content. Every method rejects with a `RuleError` that names the cause. */
export class BackupArchive {
  private constructor(
    private readonly zip: ZipReader,
    /** Not empty when the keeper unpacked the backup and compressed its directory again. */
    private readonly rootPath: string,
    readonly manifest: Manifest,
  ) {}

  static async open(file: RandomAccessFile): Promise<BackupArchive> {
    const prefix = strFromU8(await file.read(0, ZIP_PREFIX.length), true);
    if (prefix !== ZIP_PREFIX) throw new RuleError('data.restore.errors.notBackup');
    const zip = await readOrRefuse(() => ZipReader.open(file));
    const name = [...zip.entries.keys()].find((path) => path.split('/').pop() === MANIFEST_NAME);
    if (!name) throw new RuleError('data.restore.errors.notBackup');

    const json = await readOrRefuse(() => readJson(zip, name));
    const header = manifestHeaderSchema.safeParse(json);
    if (!header.success) throw new RuleError('data.restore.errors.notBackup');
    if (header.data.version > BACKUP_VERSION) throw new RuleError('data.restore.errors.newer');
    const manifest = await readOrRefuse(() => manifestSchema.parseAsync(json));
    return new BackupArchive(zip, name.slice(0, -MANIFEST_NAME.length), manifest);
  }

  readPage(type: RecordType, name: string): Promise<Row<RecordType>[]> {
    return readOrRefuse(async () => {
      const records = z.array(z.unknown()).parse(await readJson(this.zip, this.rootPath + name));
      // A field that the record omits is stored as `null`.
      return records.map(
        (record) =>
          ({
            ...recordSchemas[type].parse(record),
            ...stampSchema.parse(record),
          }) as Row<RecordType>,
      );
    });
  }

  readFile(name: string): Promise<Bytes> {
    return readOrRefuse(async () => {
      const byteCount = this.getByteCount(name);
      if (byteCount > MAX_FILE_BYTE_COUNT) throw new Error(`${name} has ${byteCount} bytes`);
      return this.zip.readEntry(this.rootPath + name);
    });
  }

  getByteCount(name: string): number {
    return this.zip.entries.get(this.rootPath + name)?.byteCount ?? 0;
  }

  /** For one pass over every page and file. */
  trackProgress(options: ProgressOptions): AdvanceProgress {
    const { pages, files } = this.manifest;
    const fileByteCount = files.reduce((sum, { name }) => sum + this.getByteCount(name), 0);
    return trackProgress(pages.length * PAGE_PROGRESS_BYTE_COUNT + fileByteCount, options);
  }
}
