import Constants from 'expo-constants';

const DEFAULT_SERVER_PORT = '3000';

/** Returns EXPO_PUBLIC_SERVER_URL, or the dev server's address on the host that runs Metro. */
export function getDevServerUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (configuredUrl) return configuredUrl;

  // hostUri is set on a phone; the browser preview is served by Metro itself.
  const metroHost = Constants.expoConfig?.hostUri ?? window.location.host;
  const { hostname } = new URL(`http://${metroHost}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? DEFAULT_SERVER_PORT}`;
}
