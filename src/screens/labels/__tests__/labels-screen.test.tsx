import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderScreen } from '@dev/testing/render-screen';
import { openTestStore } from '@dev/testing/test-store';

import { LabelsScreen } from '../labels-screen';

async function printLabel(name, printDocument) {
  const store = await openTestStore();
  const animalIds = await store.addAnimal({ name });
  const printing = { printDocument, sharePdf: jest.fn(), loadFontCss: async () => '' };
  await renderScreen(LabelsScreen, { store, params: { animalIds }, services: { printing } });
  await userEvent.press(await screen.findByRole('button', { name: 'Print' }));
}

test('a name is printed as text, not as markup', async () => {
  const printDocument = jest.fn();
  await printLabel('<b>', printDocument);
  await waitFor(() => expect(printDocument).toHaveBeenCalled());
  expect(printDocument.mock.lastCall[0].html).toContain('&#60;b&#62;');
});

test('a failed print is explained', async () => {
  await printLabel('Juniper', () => Promise.reject(new Error('No print service')));
  expect(await screen.findByText('The labels couldn’t be made. Try again.')).toBeOnTheScreen();
});
