import { type AnimalProfile, getHistorySpan } from './animal-profile.js';
import { animalProfiles } from './animals.js';
import { type DemoContext, getDemoId } from './demo-context.js';
import { getFoodItemId } from './inventory.js';

const REFUSAL_NOTES = [null, 'In shed.', 'Showed no interest.', 'Left overnight, untouched.'];

/** `mealIndex` 0 is the latest meal. Chance refusals are never recent and never in a row. */
function isRefused(demo: DemoContext, profile: AnimalProfile, mealIndex: number): boolean {
  if (mealIndex < (profile.refusalStreak ?? 0)) return true;
  return mealIndex > 4 && mealIndex % 2 === 0 && demo.random.datatype.boolean(0.12);
}

export function addFeedings(demo: DemoContext): void {
  for (const profile of animalProfiles) {
    const { foodLabel, quantity, intervalDays, lastDaysAgo } = profile.feeding;
    const mealCount = (getHistorySpan(profile).firstDaysAgo - lastDaysAgo) / intervalDays;
    for (let mealIndex = 0; mealIndex < mealCount; mealIndex++) {
      const wasRefused = isRefused(demo, profile, mealIndex);
      demo.addRecord('feeding', `${profile.name} ${mealIndex}`, {
        animalId: getDemoId('animal', profile.name),
        date: demo.getInstant(
          lastDaysAgo + mealIndex * intervalDays,
          18,
          demo.random.number.int(59),
        ),
        foodLabel,
        quantity,
        accepted: wasRefused ? 'refused' : 'eaten',
        inventoryItemId: getFoodItemId(foodLabel),
        note: wasRefused ? demo.random.helpers.arrayElement(REFUSAL_NOTES) : null,
      });
    }
  }
}
