import { getHistorySpan } from './animal-profile.js';
import { animalProfiles } from './animals.js';
import { type DemoContext, getDemoId, type RecordData } from './demo-context.js';

const OUTCOMES: { weight: number; value: Pick<RecordData<'shed'>, 'quality' | 'note'> }[] = [
  { weight: 17, value: { quality: 'complete', note: null } },
  { weight: 2, value: { quality: 'partial', note: 'Came off in pieces. Raised the humidity.' } },
  { weight: 1, value: { quality: 'stuck', note: 'Cleared after a night in a damp hide.' } },
];

export function addSheds(demo: DemoContext): void {
  for (const profile of animalProfiles) {
    const { firstDaysAgo, lastDaysAgo } = getHistorySpan(profile);
    const { shedIntervalDays } = profile.species;

    let daysAgo = lastDaysAgo + demo.random.number.int({ min: 4, max: 40 });
    while (daysAgo < firstDaysAgo) {
      demo.addRecord('shed', `${profile.name} ${daysAgo}`, {
        animalId: getDemoId('animal', profile.name),
        date: demo.getInstant(daysAgo, 10, demo.random.number.int(59)),
        ...demo.random.helpers.weightedArrayElement(OUTCOMES),
      });
      daysAgo += shedIntervalDays + demo.random.number.int({ min: -7, max: 7 });
    }
  }
}
