export const PHONE_VIEWPORT = { width: 390, height: 844 };

export interface Variant {
  viewport: { width: number; height: number };
  colorScheme: 'light' | 'dark';
  fontScale: number;
  hasLongNames?: boolean;
}

const light: Variant = { viewport: PHONE_VIEWPORT, colorScheme: 'light', fontScale: 1 };

export const VARIANTS = {
  light,
  dark: { ...light, colorScheme: 'dark' },
  narrow: { ...light, viewport: { width: 320, height: 568 } },
  tablet: { ...light, viewport: { width: 1194, height: 834 } },
  'large-text': { ...light, fontScale: 2 },
  // Last, because the names stay long.
  'long-names': { ...light, hasLongNames: true },
} satisfies Record<string, Variant>;

export type VariantName = keyof typeof VARIANTS;

/** All variants when `names` is undefined. */
export function selectVariants(names?: string[]): [name: string, variant: Variant][] {
  const unknownName = names?.find((name) => !Object.hasOwn(VARIANTS, name));
  if (unknownName !== undefined) {
    throw new Error(
      `Unknown variant "${unknownName}"; expected ${Object.keys(VARIANTS).join(', ')}`,
    );
  }
  return Object.entries(VARIANTS).filter(([name]) => names?.includes(name) ?? true);
}
