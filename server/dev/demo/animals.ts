import { type AnimalProfile, getHistorySpan } from './animal-profile.js';
import { type DemoContext, getDemoId } from './demo-context.js';
import { otherProfiles } from './other-profiles.js';
import { addCoverPhoto } from './photos.js';
import { snakeProfiles } from './snake-profiles.js';

export const animalProfiles: AnimalProfile[] = [...snakeProfiles, ...otherProfiles];

/** A date known only to the month or year is stored as the first day of that period. */
function getHatchDate(demo: DemoContext, profile: AnimalProfile): string {
  const date = demo.getDate(profile.ageDays);
  const precision = profile.details?.hatchDatePrecision;
  if (precision === 'year') return date.replace(/\d\d-\d\d$/, '01-01');
  return precision === 'month' ? date.replace(/\d\d$/, '01') : date;
}

export async function addAnimals(demo: DemoContext): Promise<void> {
  for (const profile of animalProfiles) {
    const { name, species, enclosureKey, deceasedDaysAgo } = profile;
    const { firstDaysAgo } = getHistorySpan(profile);
    const taxon = demo.services.findTaxon(species.taxonId);
    demo.addRecord('animal', name, {
      name,
      speciesName: taxon?.speciesName ?? '',
      scientificName: taxon?.scientificName ?? null,
      taxonId: species.taxonId,
      morph: profile.morph,
      sex: profile.sex,
      hatchDate: getHatchDate(demo, profile),
      hatchDatePrecision: 'day',
      acquiredDate: demo.getDate(Math.max(firstDaysAgo, profile.ageDays - 120)),
      status: deceasedDaysAgo === undefined ? 'active' : 'deceased',
      deceasedOn: deceasedDaysAgo === undefined ? null : demo.getDate(deceasedDaysAgo),
      enclosureId: enclosureKey && getDemoId('enclosure', enclosureKey),
      sireId: null,
      damId: null,
      coverPhotoId: await addCoverPhoto(demo, profile),
      createdAt: demo.getInstant(firstDaysAgo, 9),
      referenceCode: null,
      notes: null,
      genes: null,
      ...profile.details,
    });
  }
}
