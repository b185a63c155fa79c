import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { fonts } from '@/constants/theme';

import { devicePrinting } from '../device-printing';

jest.mock('expo-print');
jest.mock('expo-sharing');

const DOCUMENT = { html: '<p>Nyx</p>', width: 595, height: 842, margin: 40 };
const renderedFile = new File(Paths.cache, 'rendered.pdf');

beforeEach(async () => {
  await renderedFile.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: renderedFile.uri });
  printAsync.mockResolvedValue();
});

test('a document is rendered at its paper size, whatever the system’s text size', async () => {
  await devicePrinting.printDocument(DOCUMENT);

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ width: 595, height: 842, textZoom: 100 }),
  );
});

test('closing the print dialog is not an error', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(devicePrinting.printDocument(DOCUMENT)).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  const error = { code: 'ERR_PRINTING_JOB_FAILED' };
  printAsync.mockRejectedValue(error);

  await expect(devicePrinting.printDocument(DOCUMENT)).rejects.toBe(error);
});

test('a PDF is shared under its title', async () => {
  await devicePrinting.sharePdf(DOCUMENT, 'Nyx record');

  expect(new File(shareAsync.mock.lastCall[0]).name).toBe('Nyx record.pdf');
});

test.each([fonts.heading, fonts.figure])('the font rules embed %s', async (family) => {
  const fontFile = new File(Paths.cache, 'font.ttf');
  await fontFile.write('font');
  const downloadAsync = async () => ({ localUri: fontFile.uri });
  jest.spyOn(Asset, 'fromModule').mockReturnValue({ downloadAsync });

  expect(await devicePrinting.loadFontCss()).toMatch(
    new RegExp(`font-family: ${family};.*url\\(data:font/ttf;base64,Zm9udA==\\)`),
  );
});
