const TRAILING_NUMBER_PATTERN = /\D0*(\d{1,3})$/;

/** Codes such as `BP-014` or `27-JA-03` all start alike, so each shows its own number. */
export function getAnimalInitial(name: string): string {
  const [firstCharacter = ''] = name.trim();
  const isCode = name === name.toUpperCase();
  return (isCode && TRAILING_NUMBER_PATTERN.exec(name)?.[1]) || firstCharacter.toLocaleUpperCase();
}
