import { toDueAt } from '@/domain/tasks/open-task';
import { toCalendarDate } from '@/utils/calendar-date';

import type { TestAccount } from './account';

/** "Tub 1" and so on in Rack A, each with a weekly cleaning that is due today. */
export async function addRackCleanings(account: TestAccount, slotCount: number): Promise<void> {
  const tub = { rackName: 'Rack A', kind: 'tub' } as const;
  const enclosureIds = await account.addRecords(
    'enclosure',
    Array.from({ length: slotCount }, (_, index) => ({ ...tub, name: `Tub ${index + 1}` })),
  );
  const dueAt = toDueAt(toCalendarDate(new Date()));
  const task = { type: 'clean', title: 'Clean', dueAt, repeatDays: 7, state: 'pending' } as const;
  await account.addRecords(
    'task',
    enclosureIds.map((enclosureId) => ({ ...task, enclosureId })),
  );
}
