import { MAX_FILE_BYTE_COUNT } from '@/api/sync-api';
import { MediaLibrary } from '@/sync/media-library';
import { createMemoryMediaDirectory } from '@dev/testing/memory-media-directory';

import { buildLine, openSalesStore } from '../../sales/__tests__/sale-fixture';
import { deleteSale } from '../../sales/sale-actions';
import { addDocuments, getDocumentTitle, loadDocuments } from '../documents';
import { importDocumentFiles } from '../import-files';

const permit = {
  uri: 'data:application/pdf,%25PDF-1.4',
  title: 'Permit',
  contentType: 'application/pdf',
  byteCount: 8,
};

let store;
let media;

beforeEach(async () => {
  store = await openSalesStore();
  media = await MediaLibrary.open(store.database, createMemoryMediaDirectory());
});

async function attachPermit(owner) {
  const { inputs } = await importDocumentFiles(media, [permit]);
  await store.run((writer) => addDocuments(writer, owner, inputs));
}

test.each([
  ['an unreadable', { uri: 'data:broken' }],
  ['an oversized', { byteCount: MAX_FILE_BYTE_COUNT + 1 }],
  ['an empty', { byteCount: 0 }],
  ['an unsupported', { contentType: 'application/zip' }],
])('%s file does not drop the others', async (_, fields) => {
  const files = [permit, { ...permit, ...fields, title: 'Bad' }, permit];
  const { inputs, failures } = await importDocumentFiles(media, files);
  expect([inputs.length, failures.map(({ title }) => title)]).toEqual([2, ['Bad']]);
});

test('a document records the type and size of its file', async () => {
  const owner = { animalId: await store.addAnimal() };
  await attachPermit(owner);
  expect(await loadDocuments(store.database, owner)).toMatchObject([
    { title: 'Permit', contentType: 'application/pdf', byteCount: 8, saleId: null },
  ]);
});

test('deleting a sale deletes its documents', async () => {
  const saleId = await store.addDraft([buildLine('1')]);
  await attachPermit({ saleId });
  await store.run((writer) => deleteSale(writer, saleId));
  expect(await loadDocuments(store.database, { saleId })).toEqual([]);
});

test.each([
  ['Care sheet v1.2.pdf', 'Care sheet v1.2'],
  ['.pdf', '.pdf'],
  [`${'a'.repeat(119)}🐍.pdf`, 'a'.repeat(119)],
])('the title of %s is readable and fits', (fileName, expected) => {
  expect(getDocumentTitle(fileName)).toBe(expected);
});
