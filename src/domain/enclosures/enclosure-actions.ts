import type { RecordFields } from '@/database/record-types';
import type { RecordWriter } from '@/database/record-writer';
import { createId } from '@/utils/id';

export async function createEnclosure(
  writer: RecordWriter,
  fields: RecordFields<'enclosure'>,
): Promise<string> {
  const id = createId();
  await writer.save('enclosure', [{ ...fields, id }]);
  return id;
}
