import { getHistorySpan } from './animal-profile.js';
import { animalProfiles } from './animals.js';
import { type DemoContext, getDemoId } from './demo-context.js';

const INTERVAL_DAYS = 35;
const LATEST_DAYS_AGO = 11;

/** The precision of a keeper's scale. */
function roundGrams(grams: number): number {
  if (grams >= 500) return Math.round(grams / 5) * 5;
  return grams >= 30 ? Math.round(grams) : Math.round(grams * 10) / 10;
}

export function addWeights(demo: DemoContext): void {
  for (const profile of animalProfiles) {
    const { firstDaysAgo, lastDaysAgo } = getHistorySpan(profile);
    const { first, last } = profile.grams;
    const latestDaysAgo = lastDaysAgo + LATEST_DAYS_AGO;
    const oldestIndex = Math.floor((firstDaysAgo - latestDaysAgo) / INTERVAL_DAYS);

    for (let index = 0; index <= oldestIndex; index++) {
      const variation = index === 0 ? 0 : demo.random.number.float({ min: -0.012, max: 0.012 });
      const grams = (last + ((first - last) * index) / oldestIndex) * (1 + variation);
      demo.addRecord('weight', `${profile.name} ${index}`, {
        animalId: getDemoId('animal', profile.name),
        date: demo.getInstant(
          latestDaysAgo + index * INTERVAL_DAYS,
          11,
          demo.random.number.int(59),
        ),
        grams: index === 0 ? last : roundGrams(grams),
        note: null,
      });
    }
  }
}
