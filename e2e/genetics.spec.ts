import type { Page } from '@playwright/test';
import { format, subDays } from 'date-fns';

import { buildAnimal, type AnimalInput } from '@/domain/animals/animal-actions';
import { createId } from '@/utils/id';

import type { TestAccount } from './support/account';
import { expect, test } from './support/fixtures';

function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).tap();
}

function addBallPython(account: TestAccount, fields: Partial<AnimalInput>) {
  return account.addAnimal({ speciesName: 'Ball Python', ...fields });
}

async function addPlan(account: TestAccount, fields: Partial<AnimalInput>) {
  const femaleId = await addBallPython(account, { name: 'Juniper', sex: 'female', ...fields });
  const maleId = await addBallPython(account, { name: 'Atlas', sex: 'male', ...fields });
  const plan = { femaleId, maleId, season: '2027', state: 'planned' } as const;
  return { ...plan, id: await account.addRecord('breedingPlan', plan) };
}

async function loadAnimal(account: TestAccount, name: string) {
  return (await account.loadRecords('animal')).find((animal) => animal.name === name);
}

async function pickGenes(page: Page, names: string[]) {
  await tapButton(page, 'Add genes');
  for (const name of names) {
    await page.getByRole('searchbox').last().fill(name);
    await page.getByRole('checkbox', { name: new RegExp(`^${name}`) }).tap();
  }
  await tapButton(page, 'Done');
}

function openGeneticsTab(page: Page) {
  return page.getByRole('radio', { name: 'Genetics' }).last().tap();
}

async function openOutcomePicker(page: Page, account: TestAccount) {
  const plan = await addPlan(account, { morph: 'Pastel het Clown' });
  const clutchId = await account.addRecord('clutch', {
    planId: plan.id,
    damId: plan.femaleId,
    sireId: plan.maleId,
    layDate: format(subDays(new Date(), 60), 'yyyy-MM-dd'),
    incubationDays: 60,
  });
  await account.addRecord('egg', { clutchId, label: '1', state: 'fertile' });
  await page.goto(`/clutches/${clutchId}/hatch`);
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Pip');
  await tapButton(page, /^Genes, /);
}

test('a plan shows the odds for one egg and for the clutch', async ({ page, account }) => {
  const plan = await addPlan(account, { morph: 'het Albino' });

  await page.goto(`/breeding/plans/${plan.id}`);

  await expect(
    page.getByLabel('Albino · 25% for each egg · 82% for at least one in 6 eggs'),
  ).toBeVisible();
  await expect(page.getByLabel('Normal 66% possible het Albino · 75% for each egg')).toBeVisible();
});

test('a plan of full siblings warns with the coefficient, and still saves', async ({
  page,
  account,
}) => {
  const sireId = await addBallPython(account, { name: 'Titan' });
  const damId = await addBallPython(account, { name: 'Marigold' });
  await addBallPython(account, { name: 'Juniper', sex: 'female', sireId, damId });
  await addBallPython(account, { name: 'Atlas', sex: 'male', sireId, damId });
  await page.goto('/breeding/plans/new');

  await tapButton(page, /^Female, /);
  await page.getByRole('radio', { name: /Juniper/ }).tap();
  await tapButton(page, /^Male, /);
  await page.getByRole('radio', { name: /Atlas/ }).tap();
  await expect(page.getByText(/full siblings.*coefficient of 25%/)).toBeVisible();
  await tapButton(page, 'Save plan');

  await expect.poll(() => account.loadRecords('breedingPlan')).toHaveLength(1);
});

test('a hatchling gets the genes of the picked outcome', async ({ page, account }) => {
  await openOutcomePicker(page, account);

  await page.getByRole('radio', { name: /^Super Pastel 66% possible het Clown/ }).tap();
  await tapButton(page, 'Hatch 1 egg');

  await expect
    .poll(() => loadAnimal(account, 'Pip'))
    .toMatchObject({
      morph: 'Super Pastel 66% possible het Clown',
      genes: [
        { name: 'Pastel', copyCount: 2 },
        { name: 'Clown', copyCount: 1, probabilityPercent: 66.67 },
      ],
    });
});

test('a hatchling can get genes that no outcome has', async ({ page, account }) => {
  await openOutcomePicker(page, account);

  await tapButton(page, 'Enter other genes');
  await pickGenes(page, ['Piebald']);
  await tapButton(page, 'Use these genes');
  await tapButton(page, 'Hatch 1 egg');

  await expect.poll(() => loadAnimal(account, 'Pip')).toMatchObject({ morph: 'Piebald' });
});

test('genes are suggested from the morph text, which stays as typed', async ({ page, account }) => {
  const morph = 'pastel pos het pied';
  await page.goto(`/animals/${await addBallPython(account, { morph })}`);
  await openGeneticsTab(page);

  await tapButton(page, /Read from the morph/);
  await page.getByRole('textbox', { name: 'Chance' }).fill('66');
  await tapButton(page, 'Save genes');

  await expect(page.getByText('66% possible het Piebald', { exact: true })).toBeVisible();
  await expect
    .poll(() => loadAnimal(account, 'Juniper'))
    .toMatchObject({ morph, genes: [{ name: 'Pastel' }, { probabilityPercent: 66 }] });
});

test('three alleles at one locus are refused until one is removed', async ({ page, account }) => {
  const id = await addBallPython(account, { morph: 'Mojave Lesser' });
  await page.goto(`/animals/${id}/genes`);

  await pickGenes(page, ['Butter']);
  await tapButton(page, 'Save genes');
  await expect(page.getByText('Mojave, Lesser, Butter share one locus')).toBeVisible();
  await tapButton(page, 'Remove Mojave');
  await expect(page.getByText('share one locus')).toBeHidden();
  await tapButton(page, 'Save genes');

  await expect
    .poll(() => loadAnimal(account, 'Juniper'))
    .toMatchObject({ genes: [{ name: 'Lesser' }, { name: 'Butter' }] });
});

test('a keeper defines a gene for a species without a table', async ({ page, account }) => {
  await page.goto(`/animals/${await account.addAnimal({ speciesName: 'Boa' })}/genes`);

  await tapButton(page, 'Add genes');
  await tapButton(page, 'Define a gene');
  await page.getByRole('textbox', { name: 'Name' }).fill('Kahl Albino');
  await tapButton(page, 'Add gene');
  await page.getByRole('radio', { name: 'Het', exact: true }).tap();
  await tapButton(page, 'Save genes');

  await expect
    .poll(() => loadAnimal(account, 'Juniper'))
    .toMatchObject({ genes: [{ name: 'Kahl Albino', inheritance: 'recessive', copyCount: 1 }] });
});

test('the calculator gives odds for two sets of genes', async ({ page }) => {
  await page.goto('/records');
  await tapButton(page, /^Morph calculator/);

  for (const side of [/^Female’s genes/, /^Male’s genes/]) {
    await tapButton(page, side);
    await pickGenes(page, ['Spider']);
    await tapButton(page, 'Use these genes');
  }

  await expect(page.getByLabel(/^Super Spider · 25% for each egg.*Not viable/)).toBeVisible();
  await expect(page.getByText('linked to a head wobble')).toBeVisible();
});

test('a great-grandparent opens from the pedigree', async ({ page, account }) => {
  let sireId = await addBallPython(account, { name: 'Goliath' });
  const greatGrandsireId = sireId;
  for (const name of ['Titan', 'Atlas', 'Pip']) {
    sireId = await addBallPython(account, { name, sireId });
  }
  await page.goto(`/animals/${sireId}`);
  await openGeneticsTab(page);

  await tapButton(page, 'Titan’s sire · Goliath');

  await expect(page).toHaveURL(new RegExp(greatGrandsireId));
  await page.getByRole('heading', { name: 'Goliath' }).waitFor();
  await openGeneticsTab(page);
  await expect(page.getByRole('button', { name: /^Titan/ })).toBeVisible();
});

test('a descendant is refused as a parent, and another is accepted', async ({ page, account }) => {
  const id = await addBallPython(account, { name: 'Atlas' });
  await addBallPython(account, { name: 'Pip', sireId: id });
  await addBallPython(account, { name: 'Titan' });
  await page.goto(`/animals/${id}`);
  await openGeneticsTab(page);
  await tapButton(page, 'Add parents');

  await tapButton(page, /^Sire, /);
  await page.getByRole('radio', { name: /Pip/ }).tap();
  await tapButton(page, 'Save parents');
  await expect(page.getByText('can’t be its own ancestor')).toBeVisible();
  await tapButton(page, /^Sire, /);
  await page.getByRole('radio', { name: /Titan/ }).tap();
  await tapButton(page, 'Save parents');

  await expect(page.getByRole('button', { name: 'Atlas’s sire · Titan' })).toBeVisible();
});

test('a loop that arrived by sync is shown with a way to fix it', async ({ page, account }) => {
  const id = createId();
  const sireId = await addBallPython(account, { name: 'Titan', sireId: id });
  await account.addRecord('animal', buildAnimal(id, { name: 'Atlas', sireId }, new Date()));

  await page.goto(`/animals/${id}`);
  await openGeneticsTab(page);

  await expect(page.getByText('Atlas is recorded as their own ancestor')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Change parents' })).toBeVisible();
});
