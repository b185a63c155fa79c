import createQrCode from 'qrcode-generator';
import { z } from 'zod';

/** Printed labels outlive app versions, so this never changes. The system camera opens it too. */
const LINK_PREFIX = 'scutebook://animals/';

/** The blank border that a scanner needs. */
const QUIET_ZONE_MODULE_COUNT = 4;

/** A QR code in a square of `moduleCount` units, its quiet zone included. */
export interface LabelCode {
  moduleCount: number;
  /** An SVG path of the dark modules. */
  path: string;
}

export function getLabelLink(animalId: string): string {
  return LINK_PREFIX + animalId;
}

/** The animal id in a scanned text, or `null` when the text is not one of our labels. */
export function parseLabelLink(text: string): string | null {
  const link = text.trim().toLowerCase();
  if (!link.startsWith(LINK_PREFIX)) return null;
  return z.uuid().safeParse(link.slice(LINK_PREFIX.length)).data ?? null;
}

export function createLabelCode(animalId: string): LabelCode {
  const code = createQrCode(0, 'M');
  code.addData(getLabelLink(animalId));
  code.make();
  const size = code.getModuleCount();

  let path = '';
  for (let row = 0; row < size; row += 1) {
    for (let column = 0; column < size; column += 1) {
      const start = column;
      while (column < size && code.isDark(row, column)) column += 1;
      if (column === start) continue;
      const corner = `${start + QUIET_ZONE_MODULE_COUNT} ${row + QUIET_ZONE_MODULE_COUNT}`;
      path += `M${corner}h${column - start}v1h${start - column}z`;
    }
  }
  return { moduleCount: size + 2 * QUIET_ZONE_MODULE_COUNT, path };
}
