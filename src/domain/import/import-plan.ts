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

export interface PlannedRow {
  rowNumber: number;
  /** Only a new row is written. */
  status: 'new' | 'existing' | 'problem';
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
