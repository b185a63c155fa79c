import Constants from 'expo-constants';

/** `API_URL` if it is set. Otherwise the dev server, which runs on the bundler's `hostname`. */
export function getDevServerUrl(hostname: string): string {
  const port = process.env.EXPO_PUBLIC_API_PORT ?? '3000';
  return Constants.expoConfig?.extra?.apiUrl ?? `http://${hostname}:${port}`;
}
