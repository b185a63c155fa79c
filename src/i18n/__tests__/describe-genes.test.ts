import '@/i18n';

import { findGeneTable } from '@/domain/genetics/species-tables';
import { suggestGenes } from '@/domain/genetics/suggest-genes';

import { describeGenes, describeProbability } from '../describe-genes';

test.each([
  ['Ball Python', 'Pastel Clown het Albino 50% possible het Piebald'],
  ['Ball Python', 'Bumblebee Enchi'],
  ['Ball Python', 'Blue-eyed Leucistic (Super Mojave)'],
  ['Ball Python', 'Pinstripe 33% possible Super Pinstripe'],
  ['Ball Python', 'Albino/Candy'],
  ['Corn Snake', 'Snow Motley het Stripe'],
])('%s: "%s" reads back as the same words', (speciesName, morph) => {
  const species = { speciesName };
  expect(describeGenes(findGeneTable(species), suggestGenes(species, morph))).toBe(morph);
});

test.each([
  [0.125, 2, '12.5%'],
  [1, 0, '100%'],
  [0.998, 0, '>99%'],
  [0.00001, 2, '<0.01%'],
])('a probability of %d with %d decimals is %s', (probability, fractionDigits, expected) => {
  const formatNumber = (value, digits) => String(Number(value.toFixed(digits)));
  expect(describeProbability(probability, { formatNumber }, fractionDigits)).toBe(expected);
});
