import { type DemoContext, getDemoId, type RecordData } from './demo-context.js';

type NoteRow = [key: string, daysAgo: number, kind: RecordData<'note'>['kind'], text: string];

const ANIMAL_NOTES: NoteRow[] = [
  ['Juniper', 16, 'waste', 'Normal, with urates.'],
  ['Juniper', 33, 'general', 'Spending most of the day on the warm side.'],
  ['Atlas', 9, 'water_change', 'Tipped the bowl again. Swapped it for a heavier one.'],
  ['Olive', 20, 'general', 'Added a second, tighter hide.'],
  ['Biscuit', 27, 'general', 'Hooded and hissed, then settled in the hand.'],
  ['Mango', 1, 'misting', 'Evening misting.'],
  ['Fern', 6, 'general', 'Prefers the new, thinner perch.'],
  ['Basil', 2, 'misting', 'Drank from the leaves for a full minute.'],
  ['Pebble', 58, 'general', 'Moved up from the hatchling tub.'],
];

const ENCLOSURE_NOTES: NoteRow[] = [
  ['A3', 13, 'cleaning', 'Full clean and fresh coconut husk.'],
  ['B6', 30, 'cleaning', 'Disinfected and ready for a new arrival.'],
  ['Ziggy', 6, 'cleaning', 'Spot clean, and new moss in the damp hide.'],
  ['Incubator', 55, 'general', 'Probe checked against a second thermometer.'],
];

function addOwnerNotes(demo: DemoContext, owner: 'animal' | 'enclosure', rows: NoteRow[]): void {
  for (const [key, daysAgo, kind, text] of rows) {
    demo.addRecord('note', `${owner} ${key} ${daysAgo}`, {
      animalId: owner === 'animal' ? getDemoId(owner, key) : null,
      enclosureId: owner === 'enclosure' ? getDemoId(owner, key) : null,
      date: demo.getInstant(daysAgo, 17, 15),
      kind,
      text,
    });
  }
}

export function addNotes(demo: DemoContext): void {
  addOwnerNotes(demo, 'animal', ANIMAL_NOTES);
  addOwnerNotes(demo, 'enclosure', ENCLOSURE_NOTES);
}
