import { recordSchemas } from '@/database/record-types';

const animalFields = recordSchemas.animal.shape;

/** The longest text that each stored field takes. */
export const MAX_LENGTHS = {
  name: animalFields.name.maxLength ?? Infinity,
  referenceCode: animalFields.referenceCode.unwrap().unwrap().maxLength,
  species: animalFields.speciesName.maxLength,
  morph: animalFields.morph.unwrap().maxLength,
  notes: animalFields.notes.unwrap().unwrap().maxLength ?? Infinity,
  enclosure: recordSchemas.enclosure.shape.name.maxLength,
  food: recordSchemas.feeding.shape.foodLabel.maxLength,
};

/** Cuts `text` to `maxLength` with an ellipsis, without splitting a surrogate pair. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text
    .slice(0, maxLength - 1)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd()}…`;
}
