import '@/i18n';

import * as fc from 'fast-check';

import { describeGenes } from '@/i18n/describe-genes';

import { createGene, findAlleleConflict } from '../gene';
import { findGeneNotes } from '../gene-table';
import { calculateOdds, getClutchProbability, getOutcomeGenes } from '../odds';
import { findGeneTable, GENE_TABLES } from '../species-tables';
import { suggestGenes } from '../suggest-genes';

function crossMorphs(sireMorph, damMorph, speciesName = 'Ball Python') {
  const species = { speciesName };
  const table = findGeneTable(species);
  const odds = calculateOdds(
    table,
    suggestGenes(species, sireMorph),
    suggestGenes(species, damMorph),
  );
  const outcomes = odds.outcomes.map((outcome) => [
    describeGenes(table, getOutcomeGenes(outcome)) + (outcome.isViable ? '' : ' (not viable)'),
    outcome,
  ]);
  return {
    concerns: odds.concerns,
    outcomes: Object.fromEntries(outcomes),
    percents: Object.fromEntries(
      outcomes.map(([name, { probability }]) => [name, Number((probability * 100).toFixed(4))]),
    ),
  };
}

function createCustomGenes(count, inheritance = 'incomplete_dominant') {
  return Array.from({ length: count }, (_, index) =>
    createGene({ name: `Gene ${index}`, locus: `Gene ${index}`, inheritance }, 1),
  );
}

describe('published results', () => {
  test.each([
    ['het Albino', 'het Albino', { Albino: 25, 'Normal 66% possible het Albino': 75 }],
    ['het Albino', 'normal', { 'Normal 50% possible het Albino': 100 }],
    ['Albino', 'het Albino', { Albino: 50, 'Normal het Albino': 50 }],
    ['Pastel', 'Pastel', { 'Super Pastel': 25, Pastel: 50, Normal: 25 }],
    ['Pastel', 'Spider', { Bumblebee: 25, Pastel: 25, Spider: 25, Normal: 25 }],
    ['Spider', 'Spider', { 'Super Spider (not viable)': 25, Spider: 50, Normal: 25 }],
  ])('%s × %s', (sire, dam, expected) => {
    expect(crossMorphs(sire, dam).percents).toEqual(expected);
  });

  test('Tremper × Bell leopard geckos are normal and het for both', () => {
    expect(crossMorphs('Tremper', 'Bell', 'Leopard Gecko').percents).toEqual({
      'Normal het Tremper Albino het Bell Albino': 100,
    });
  });
});

describe('shared loci', () => {
  test('a parent with two alleles of one locus passes on exactly one', () => {
    expect(crossMorphs('Mojave Lesser', 'normal').percents).toEqual({ Mojave: 50, Lesser: 50 });
  });

  test('Mojave with Lesser is a blue-eyed leucistic', () => {
    expect(crossMorphs('Mojave', 'Lesser').percents['Blue-eyed Leucistic (Mojave Lesser)']).toBe(
      25,
    );
  });

  test('two recessive alleles of one locus are visual together', () => {
    expect(crossMorphs('Albino', 'Candy').percents).toEqual({ 'Albino/Candy': 100 });
  });

  test('Amel × Ultra corn snakes are all Ultramel', () => {
    expect(crossMorphs('Amel', 'Ultra', 'Corn Snake').percents).toEqual({ Ultramel: 100 });
  });

  test('Motley hides Stripe', () => {
    expect(crossMorphs('Motley het Stripe', 'Motley het Stripe', 'Corn Snake').percents).toEqual({
      'Motley 66% possible het Stripe': 75,
      Stripe: 25,
    });
  });

  test('each Axanthic line is its own locus', () => {
    expect(crossMorphs('VPI Axanthic', 'TSK Axanthic').percents).toEqual({
      'Normal het VPI Axanthic het TSK Axanthic': 100,
    });
  });
});

describe('names', () => {
  test.each([
    ['Corn Snake', 'het Amel het Anery', 'Snow', 6.25],
    ['Corn Snake', 'het Amel het Charcoal', 'Blizzard', 6.25],
    ['Western Hognose', 'Conda', 'Superconda', 25],
    ['Leopard Gecko', 'Mack Snow', 'Super Snow', 25],
  ])('%s: two %s give %s', (speciesName, morph, name, expected) => {
    expect(crossMorphs(morph, morph, speciesName).percents[name]).toBe(expected);
  });

  test('two copies of a dominant gene look like one', () => {
    expect(crossMorphs('Pinstripe', 'Pinstripe').percents).toEqual({
      'Pinstripe 33% possible Super Pinstripe': 75,
      Normal: 25,
    });
  });
});

describe('viability and welfare', () => {
  test('Spider with Champagne is not viable', () => {
    expect(crossMorphs('Spider', 'Champagne').percents['Spider Champagne (not viable)']).toBe(25);
  });

  test('two copies of Lilly White are not viable', () => {
    const { percents } = crossMorphs('Lilly White', 'Lilly White', 'Crested Gecko');
    expect(percents['Super Lilly White (not viable)']).toBe(25);
  });

  test('eggs that are not viable are one outcome whatever their other genes', () => {
    expect(crossMorphs('Bumblebee', 'Enchi Spider').percents['Super Spider (not viable)']).toBe(25);
  });

  test.each([
    ['Ball Python', 'Spider', 'normal', ['wobble']],
    ['Ball Python', 'Cinnamon', 'Black Pastel', ['kinking']],
    ['Ball Python', 'Cinnamon', 'normal', []],
    ['Ball Python', 'het Caramel Albino', 'het Caramel Albino', ['kinking']],
    ['Ball Python', 'Caramel Albino', 'normal', []],
    ['Leopard Gecko', 'Enigma', 'Lemon Frost', ['neurological', 'tumours']],
    ['Crested Gecko', 'Cappuccino', 'Cappuccino', ['defects']],
  ])('%s: %s × %s has the concerns %j', (speciesName, sire, dam, expected) => {
    expect(crossMorphs(sire, dam, speciesName).concerns).toEqual(expected);
  });

  test('Banana has a note about the sex ratio', () => {
    const species = { speciesName: 'Ball Python' };
    const genes = suggestGenes(species, 'Coral Glow');
    expect(findGeneNotes(findGeneTable(species), genes)).toEqual(['sexLinked']);
  });
});

describe('possible hets and clutches', () => {
  test('a possible het passes its gene on in proportion to its percentage', () => {
    expect(crossMorphs('Albino', '50% het Albino').percents).toEqual({
      Albino: 25,
      'Normal het Albino': 75,
    });
  });

  test('at least one of six eggs has a 25% outcome in 82% of clutches', () => {
    const { outcomes } = crossMorphs('het Albino', 'het Albino');
    expect(getClutchProbability(outcomes.Albino, 6)).toBeCloseTo(1 - 0.75 ** 6);
  });

  test('no clutch size makes a visual likelier than the parent being het', () => {
    const { outcomes } = crossMorphs('Albino', '50% het Albino');
    expect(getClutchProbability(outcomes.Albino, 6)).toBeCloseTo(0.5 * (1 - 0.5 ** 6));
  });
});

describe('limits', () => {
  test('nine genes in both parents are calculated', () => {
    const genes = createCustomGenes(9);
    expect(calculateOdds(null, genes, genes).outcomes).toHaveLength(3 ** 9);
  });

  test('forty genes in both parents are refused', () => {
    const genes = createCustomGenes(40);
    expect(calculateOdds(null, genes, genes)).toEqual({ kind: 'tooManyOutcomes' });
  });

  test('three alleles of one locus in a parent are refused', () => {
    const genes = createCustomGenes(3).map((gene) => ({ ...gene, locus: 'Shared' }));
    expect(calculateOdds(null, [], genes)).toEqual({ kind: 'alleleConflict', genes });
  });

  test('a custom gene matches across parents in any letter case', () => {
    const [gene] = createCustomGenes(1);
    const { outcomes } = calculateOdds(null, [gene], [{ ...gene, name: 'GENE 0', locus: 'Other' }]);
    expect(outcomes.map(({ probability }) => probability)).toEqual([0.5, 0.25, 0.25]);
  });
});

describe('for any two parents', () => {
  const pairingArbitrary = fc.constantFrom(...GENE_TABLES).chain((table) => {
    const geneArbitrary = fc
      .tuple(
        fc.constantFrom(...table.genes),
        fc.constantFrom(1, 1, 2),
        fc.oneof(fc.constant(100), fc.integer({ min: 1, max: 99 })),
      )
      .map((parts) => createGene(...parts));
    const genesArbitrary = fc
      .uniqueArray(geneArbitrary, { maxLength: 4, selector: ({ name }) => name })
      .filter((genes) => !findAlleleConflict(genes));
    return fc.tuple(fc.constant(table), genesArbitrary, genesArbitrary);
  });

  function assertForOutcomes(check) {
    const property = fc.property(pairingArbitrary, (pairing) => {
      check(calculateOdds(...pairing).outcomes);
    });
    fc.assert(property, { seed: 6, numRuns: 300 });
  }

  test('the odds sum to 1', () => {
    assertForOutcomes((outcomes) => {
      expect(outcomes.reduce((sum, { probability }) => sum + probability, 0)).toBeCloseTo(1, 10);
    });
  });

  test('a clutch of one has the odds of one egg', () => {
    assertForOutcomes((outcomes) => {
      const errors = outcomes.map(
        (outcome) => getClutchProbability(outcome, 1) - outcome.probability,
      );
      expect(Math.max(...errors.map(Math.abs))).toBeLessThan(1e-10);
    });
  });

  test('every outcome has at most two alleles at each locus', () => {
    assertForOutcomes((outcomes) => {
      expect(outcomes.map(getOutcomeGenes).filter(findAlleleConflict)).toEqual([]);
    });
  });
});
