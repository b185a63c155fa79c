const MAX_ISSUE_COUNT = 8;
const MAX_ISSUE_LENGTH = 200;

export interface ValidationIssue {
  message: string;
  path?: readonly (PropertyKey | { key: PropertyKey })[];
}

function formatIssue({ message, path = [] }: ValidationIssue): string {
  const field = path.map((part) => String(typeof part === 'object' ? part.key : part)).join('.');
  return (field ? `${field}: ${message}` : message).slice(0, MAX_ISSUE_LENGTH).toWellFormed();
}

/** Formats validation issues as `field: message`, bounded in length whatever the input was. */
export function formatIssues(issues: readonly ValidationIssue[]): string {
  return issues.slice(0, MAX_ISSUE_COUNT).map(formatIssue).join('; ');
}
