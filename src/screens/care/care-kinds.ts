export const CARE_KINDS = ['feeding', 'weight', 'shed', 'health', 'note'] as const;
export type CareKind = (typeof CARE_KINDS)[number];
