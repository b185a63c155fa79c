import { compareNaturally } from '@/utils/text';

export interface EnclosureName {
  name: string | null;
  rackName: string | null;
}

/** "Rack A, Tub 3", or "" when there is no enclosure. */
export function getEnclosureLabel({ name, rackName }: EnclosureName): string {
  return [rackName, name].filter(Boolean).join(', ');
}

/** Rack order: racks by name, then enclosures outside a rack, then no enclosure. */
export function compareEnclosures(left: EnclosureName, right: EnclosureName): number {
  return compareNullLast(left.rackName, right.rackName) || compareNullLast(left.name, right.name);
}

function compareNullLast(left: string | null, right: string | null): number {
  if (left === right) return 0;
  if (left === null || right === null) return left === null ? 1 : -1;
  return compareNaturally(left, right);
}
