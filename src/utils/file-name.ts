/** Reserved by a file system, or by the URI that addresses the file (`[`, `]` and `^` on Android). */
const RESERVED_CHARACTERS = /[\u0000-\u001f\u007f/\\:*?"<>|#%[\]^]/g;

/** A name holds 255 bytes, and a character takes up to four. */
const MAX_CHARACTER_COUNT = 60;

/** A readable file name that every platform accepts, from text that a keeper typed. */
export function toFileName(title: string, extension: string): string {
  const words = title.replace(RESERVED_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const baseName = [...words.replace(/^[. ]+/, '')].slice(0, MAX_CHARACTER_COUNT).join('');
  return `${baseName.replace(/[. ]+$/, '') || 'Scutebook'}.${extension}`;
}
