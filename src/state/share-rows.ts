type PlainObject = Record<string, unknown>;

/**
 * Returns `next`, with each part that is equal in `previous` replaced by the previous object, so
 * that React skips it. TanStack Query's default compares array items by index, which makes every
 * row after an inserted or removed one look changed. This compares rows by `id`.
 */
export function shareRows(previous: unknown, next: unknown): unknown {
  if (previous === next) return previous;
  if (Array.isArray(previous) && Array.isArray(next)) return shareItems(previous, next);
  if (isPlainObject(previous) && isPlainObject(next)) return shareFields(previous, next);
  return next;
}

function shareItems(previous: unknown[], next: unknown[]): unknown[] {
  const previousById = new Map(previous.map((item) => [getId(item), item]));
  const items = next.map((item, index) => {
    const id = getId(item);
    return shareRows(id === getId(previous[index]) ? previous[index] : previousById.get(id), item);
  });
  const isEqual =
    items.length === previous.length && items.every((item, index) => item === previous[index]);
  return isEqual ? previous : items;
}

function shareFields(previous: PlainObject, next: PlainObject): PlainObject {
  const keys = Object.keys(next);
  const fields = { ...next };
  let isEqual = keys.length === Object.keys(previous).length;
  for (const key of keys) {
    fields[key] = shareRows(previous[key], next[key]);
    isEqual &&= key in previous && fields[key] === previous[key];
  }
  return isEqual ? previous : fields;
}

function getId(item: unknown): unknown {
  return isPlainObject(item) ? item.id : undefined;
}

function isPlainObject(value: unknown): value is PlainObject {
  if (typeof value !== 'object' || value === null) return false;
  const prototype = Object.getPrototypeOf(value);
  return prototype === Object.prototype || prototype === null;
}
