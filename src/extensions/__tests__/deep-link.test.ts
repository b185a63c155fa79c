import { parseDeepLink } from '../deep-link';

test.each([
  ['scutebook://today', '/'],
  ['SCUTEBOOK:///today/', '/'],
  ['scutebook://animals/42', '/animals/42'],
  ['scutebook://log/feeding?food=Small%20rat#form', '/log/feeding?food=Small%20rat'],
])('%s opens %s', (url, expectedRoute) => {
  expect(parseDeepLink(url)).toBe(expectedRoute);
});

test('extra slashes cannot make the route an external address', () => {
  expect(parseDeepLink('scutebook:////example.com')).toBe('/example.com');
});

test.each(['scutebook:///', 'scutebook://expo-development-client/?url=x', 'https://example.com/a'])(
  '%s names no route',
  (url) => {
    expect(parseDeepLink(url)).toBeNull();
  },
);
