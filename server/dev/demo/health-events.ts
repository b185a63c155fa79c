import { type DemoContext, getDemoId, type RecordData } from './demo-context.js';

type HealthEventRow = [
  animalName: string,
  daysAgo: number,
  type: RecordData<'healthEvent'>['type'],
  description: string,
  followUpInDays?: number,
];

const HEALTH_EVENTS: HealthEventRow[] = [
  ['Juniper', 188, 'vet', 'Yearly check. Good body condition, faecal test clear.'],
  ['Olive', 12, 'observation', 'Off food, but alert and drinking. Weigh again soon.', 11],
  ['Rio', 240, 'observation', 'Two mites in the water bowl. Moved to paper and isolated.'],
  ['Rio', 238, 'medication', 'Mite treatment, first of two.'],
  ['Rio', 224, 'medication', 'Mite treatment, second of two. No mites seen.'],
  ['Domino', 131, 'injury', 'Small nose rub from the tub lid. Cleaned, and the lid refitted.'],
  ['Ziggy', 74, 'observation', 'Old skin on two toes, removed after a warm soak.'],
  ['Rusty', 45, 'vet', 'Pinworms found in a routine faecal test.'],
  ['Rusty', 44, 'medication', 'Wormer given as prescribed. Repeat the faecal test.', 19],
  ['Nox', 146, 'observation', 'Slow and staying out of the burrow.'],
];

export function addHealthEvents(demo: DemoContext): void {
  for (const [animalName, daysAgo, type, description, followUpInDays] of HEALTH_EVENTS) {
    demo.addRecord('healthEvent', `${animalName} ${daysAgo}`, {
      animalId: getDemoId('animal', animalName),
      date: demo.getInstant(daysAgo, 14, 30),
      type,
      description,
      followUpDate: followUpInDays === undefined ? null : demo.getDate(-followUpInDays),
    });
  }
}
