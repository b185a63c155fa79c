import type { RecordData } from './demo-context.js';
import type { DemoSpecies } from './species.js';

/** The facts from which each area derives the records of one animal. */
export interface AnimalProfile {
  /** Also the key of the animal's record: `getDemoId('animal', name)`. */
  name: string;
  species: DemoSpecies;
  morph: string | null;
  sex: RecordData<'animal'>['sex'];
  ageDays: number;
  enclosureKey: string | null;
  /** The next meal is due in `intervalDays - lastDaysAgo` days. */
  feeding: { foodLabel: string; quantity: number; intervalDays: number; lastDaysAgo: number };
  /** How many of the latest meals were refused. */
  refusalStreak?: number;
  grams: { first: number; last: number };
  /** The name of a JPEG file in `DEMO_PHOTO_DIRECTORY`, without the extension. */
  photoName?: string;
  deceasedDaysAgo?: number;
  details?: Partial<RecordData<'animal'>>;
}

export function isActive(profile: AnimalProfile): boolean {
  return (
    profile.deceasedDaysAgo === undefined && (profile.details?.status ?? 'active') === 'active'
  );
}

/** The span of an animal's records: up to a year, ending when it left the collection. */
export function getHistorySpan(profile: AnimalProfile): {
  firstDaysAgo: number;
  lastDaysAgo: number;
} {
  return {
    firstDaysAgo: Math.min(365, profile.ageDays - 7),
    lastDaysAgo: isActive(profile) ? 0 : profile.feeding.lastDaysAgo,
  };
}
