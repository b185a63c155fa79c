const LINK_PATTERN = /^scutebook:\/\/[/\\]*([^?#]*)(\?[^#]*)?/i;

/** A development build receives the bundler's address on the app's scheme. */
const DEVELOPMENT_CLIENT_PATH = 'expo-development-client';

/** The route that `url` opens, or `null` if it names none, as on a launch from the app icon. */
export function parseDeepLink(url: string): string | null {
  const [, rawPath = '', query = ''] = LINK_PATTERN.exec(url) ?? [];
  const path = rawPath.replace(/\/$/, '');
  if (path === '' || path === DEVELOPMENT_CLIENT_PATH) return null;
  return path === 'today' ? '/' : `/${path}${query}`;
}
