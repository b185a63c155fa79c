import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@dev/testing/render-screen';

import { ImportScreen } from '../import-screen';

async function chooseFile(readBytes, byteCount = 100) {
  const pickFiles = async () => [
    { uri: 'file:///a.csv', name: 'a.csv', contentType: '', byteCount },
  ];
  const rendered = await renderScreen(ImportScreen, {
    services: { files: { pickFiles, readBytes } },
  });
  await userEvent.press(await screen.findByRole('button', { name: 'Choose a file' }));
  return rendered;
}

test('imports a file after its question is answered', async () => {
  const { store } = await chooseFile(async () => new TextEncoder().encode('Name,Weight\nAtlas,2'));

  await userEvent.press(await screen.findByRole('radio', { name: 'Kilograms' }));
  await userEvent.press(screen.getByRole('button', { name: 'Preview' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Import 1 animal' }));

  expect(await screen.findByText('1 animal imported')).toBeOnTheScreen();
  expect(await store.database.selectFrom('weight').select('grams').execute()).toEqual([
    { grams: 2000 },
  ]);
});

test('refuses an oversized file without reading it', async () => {
  const readBytes = jest.fn();
  await chooseFile(readBytes, 500_000_000);

  expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

test('a file that the system cannot open gets a message', async () => {
  await chooseFile(() => Promise.reject(new Error('ENOENT')));

  expect(await screen.findByText(/couldn’t be opened/)).toBeOnTheScreen();
});
