import { recordSchemas, type Row } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';
import { toSqlList } from '@/database/sql-list';
import type { Database } from '@/database/tables';
import { createId } from '@/utils/id';

export type DocumentOwner = { saleId: string } | { animalId: string };

export interface DocumentInput {
  title: string;
  /** A file that the media library has imported. */
  remoteAssetId: string;
}

const MAX_TITLE_LENGTH = recordSchemas.document.shape.title.maxLength ?? Infinity;

/** Oldest first. */
export function loadDocuments(
  database: Database,
  owner: DocumentOwner,
): Promise<Row<'document'>[]> {
  return database
    .selectFrom('document')
    .selectAll()
    .where((where) => where.and(owner))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

/** The file's name without its extension, cut between characters to the longest title. */
export function getDocumentTitle(fileName: string): string {
  const baseName = fileName.replace(/\.\w{1,5}$/, '').trim() || fileName.trim();
  return baseName.slice(0, MAX_TITLE_LENGTH).replace(/[\ud800-\udbff]$/, '');
}

export async function addDocuments(
  writer: RecordWriter,
  owner: DocumentOwner,
  inputs: readonly DocumentInput[],
): Promise<void> {
  const files = await writer.database
    .selectFrom('mediaFile')
    .select(['assetId', 'contentType', 'byteCount'])
    .where('assetId', 'in', toSqlList(inputs.map(({ remoteAssetId }) => remoteAssetId)))
    .execute();
  const createdAt = writer.now.toISOString();
  const records = inputs.map((input) => {
    const { contentType = null, byteCount = null } =
      files.find(({ assetId }) => assetId === input.remoteAssetId) ?? {};
    return { ...input, ...owner, id: createId(), contentType, byteCount, createdAt };
  });
  await writer.save('document', records);
}

export function renameDocument(writer: RecordWriter, id: string, title: string): Promise<void> {
  return writer.update('document', [id], { title });
}

export function deleteDocument(writer: RecordWriter, id: string): Promise<void> {
  return writer.remove('document', [id]);
}
