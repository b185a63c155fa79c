import { globSync, readFileSync } from 'node:fs';

import { en } from '../en';

// That each key in the source exists is proved by the type of `t`.

const PLURAL_SUFFIX = /(_ordinal)?_(zero|one|two|few|many|other)$/;

function listKeys(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' || Array.isArray(value)
      ? [prefix + name]
      : listKeys(value, `${prefix}${name}.`),
  );
}

/** A pattern for each key in the source. An interpolation matches any name, and a group its keys. */
function listUsagePatterns() {
  const source = globSync(['src/**/*.{ts,tsx}', 'dev/preview/**/*.{ts,tsx}', 'plugins/*.ts'])
    .filter((path) => !path.includes('__tests__'))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n')
    // Widgets and config plugins run without i18next and import extensions.json as `texts`.
    .replace(/\btexts(\.[\w.]+)/g, "'extensions$1'");
  const keyLiteral = new RegExp(
    `['"\`]((?:${Object.keys(en).join('|')})\\.(?:[\\w.-]|\\$\\{[^}]+\\})+)['"\`]`,
    'g',
  );
  return [...source.matchAll(keyLiteral)].map(([, key]) => {
    const pattern = key.replace(/\$\{[^}]+\}/g, '[^ ]+').replaceAll('.', '\\.');
    return new RegExp(`^${pattern}(\\.|$)`);
  });
}

const keys = listKeys(en);

test('every translation key is used', () => {
  const patterns = listUsagePatterns();
  const unusedKeys = keys.filter(
    (key) => !patterns.some((pattern) => pattern.test(key.replace(PLURAL_SUFFIX, ''))),
  );
  expect(unusedKeys).toEqual([]);
});

test('every singular text has a plural', () => {
  const pluralKeys = keys
    .filter((key) => key.endsWith('_one'))
    .map((key) => key.replace(/_one$/, '_other'));
  expect(pluralKeys.filter((key) => !keys.includes(key))).toEqual([]);
});
