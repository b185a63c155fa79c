import { toFileName } from '../file-name';

describe('toFileName', () => {
  test('keeps accents and spaces', () => {
    expect(toFileName('Zoë care sheet', 'pdf')).toBe('Zoë care sheet.pdf');
  });

  test('removes path separators and leading dots', () => {
    expect(toFileName('../66% het/Clown?', 'pdf')).toBe('66 het Clown.pdf');
  });

  test('uses the app name when no character remains', () => {
    expect(toFileName('???', 'csv')).toBe('Scutebook.csv');
  });

  test('stays within 255 bytes', () => {
    expect(new Blob([toFileName('🐍'.repeat(200), 'jpeg')]).size).toBeLessThanOrEqual(255);
  });
});
