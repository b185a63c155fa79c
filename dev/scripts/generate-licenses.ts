// Writes the licence texts that About shows. Run it after adding or removing a dependency.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { listShippedPackages, type ShippedPackage } from './shipped-packages';

const OUTPUT_PATH = 'src/screens/about/licenses.json';
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

/** Joins the lines of each paragraph, so that the text wraps to the screen. */
function unwrapText(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

/** Empty for a package that ships no licence file. */
function readLicenseText({ directory }: ShippedPackage): string {
  return readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .map((fileName) => unwrapText(readFileSync(path.join(directory, fileName), 'utf8')))
    .join('\n\n');
}

const shippedPackages = listShippedPackages();
const texts = [...new Set(shippedPackages.map(readLicenseText))];
const packages = shippedPackages.map((shippedPackage) => ({
  name: shippedPackage.name,
  license: shippedPackage.license,
  textIndex: texts.indexOf(readLicenseText(shippedPackage)),
}));

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, texts }, null, 2)}\n`);
console.log(`Wrote ${packages.length} packages to ${OUTPUT_PATH}`);
