import { parse, v5, v7 } from 'uuid';

/** Stored ids derive from this value, so it never changes. */
const ID_NAMESPACE = parse('6f1c2b0e-5d3a-4c8e-9b47-2a7e0d91c3f5');

/** `v5` is twice as fast on bytes as on text. */
const encoder = new TextEncoder();

export function createId(): string {
  return v7();
}

/** The same id on every device, for a record that two offline devices can both create. */
export function deriveId(purpose: string, sourceKey: string): string {
  return v5(encoder.encode(`${purpose}:${sourceKey}`), ID_NAMESPACE);
}
