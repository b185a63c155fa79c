import type { RecordInput } from '@/database/record-types';

import type { Field } from './fields';

export type IssueCause =
  | 'missing'
  | 'extraCells'
  | 'unreadableDate'
  | 'incompleteDate'
  | 'futureDate'
  | 'unreadableTime'
  | 'unreadableNumber'
  | 'outOfRange'
  | 'unknownUnit'
  | 'unknownChoice'
  | 'tooLong'
  | 'summaryRow'
  | 'repeatedId'
  | 'codeInUse'
  | 'nameInUse'
  | 'unknownAnimal'
  | 'ambiguousAnimal'
  | 'repeatedName'
  | 'shortenedName'
  | 'unknownParent'
  | 'ambiguousParent'
  | 'impossibleParent';

export interface RowIssue {
  cause: IssueCause;
  field: Field;
  value: string;
}

export type RowStatus = 'new' | 'existing' | 'problem';

export interface PlannedRow {
  rowNumber: number;
  /** Only a new row is written. */
  status: RowStatus;
  /** The animal's name, as far as it is known. */
  label: string;
  /** Why a row is a problem, or what the keeper should know about a new one. */
  issues: RowIssue[];
  /** Whether `ImportSetup.isOverridingProblems` decides about this row. */
  isOverridable?: boolean;
  animal?: RecordInput<'animal'>;
  weight?: RecordInput<'weight'>;
  feeding?: RecordInput<'feeding'>;
}

export interface ImportPlan {
  rows: PlannedRow[];
  /** The enclosures that new animals name and the collection lacks. */
  enclosures: RecordInput<'enclosure'>[];
}

export function countRowsByStatus({ rows }: ImportPlan): Record<RowStatus, number> {
  const counts = { new: 0, existing: 0, problem: 0 };
  for (const { status } of rows) counts[status] += 1;
  return counts;
}
