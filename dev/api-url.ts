const API_PORT = 3000;

/**
 * The host that serves the bundle. On a phone `@expo/metro-runtime` provides `window.location`;
 * `expoConfig.hostUri` is absent in a debug build, which embeds its config.
 */
export function getDevApiUrl(): string {
  return `http://${window.location.hostname}:${API_PORT}`;
}
