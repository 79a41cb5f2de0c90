import { serveBrowserBuild } from './browser-build';
import { writeCameraFeed } from './camera-feed';

/** `E2E_APP_URL` names a browser build that is already served, such as that of `npm run dev`. */
export default async function setUpBrowserBuild(): Promise<(() => Promise<void>) | undefined> {
  await writeCameraFeed();
  if (process.env.E2E_APP_URL) return undefined;
  const build = await serveBrowserBuild();
  process.env.E2E_APP_URL = build.url;
  return build.stop;
}
