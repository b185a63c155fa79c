export function getRootCause(error: unknown): NodeJS.ErrnoException {
  if (!(error instanceof Error)) return new Error(String(error));
  return error.cause ? getRootCause(error.cause) : error;
}

export interface ErrorSummary {
  name: string;
  code?: string;
  stackFrames: string[];
}

/** Omits the message, because SQL and SMTP errors quote record data and addresses. */
export function summarizeError(error: unknown): ErrorSummary {
  const { name, code, message, stack = '' } = getRootCause(error);
  const lines = stack.replace(message, '').split('\n');
  return { name, code, stackFrames: lines.slice(1).map((line) => line.trim()) };
}
