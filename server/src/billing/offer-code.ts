import { randomInt } from 'node:crypto';
import { hashText } from '../utils/hash.js';

/** Omits 0, 1, I and O, which are easy to misread. */
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

function generateGroup(): string {
  return Array.from({ length: 4 }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');
}

/** 80 random bits, as in `7KQM-2XHD-9PWA-T4NC`. */
export function generateOfferCode(): string {
  return Array.from({ length: 4 }, generateGroup).join('-');
}

export function hashOfferCode(code: string): string {
  return hashText(code.replace(/[\s\p{Dash_Punctuation}]/gu, '').toUpperCase());
}
