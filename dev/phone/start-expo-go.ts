import { registerApp } from '@/register-app';

import { devAuthBrowser } from '../auth-browser';
import { createPhoneServices } from './phone-services';

// Expo Go links no video compressor and runs no background task, but has its own Maps key.
const services = createPhoneServices(async (videoUri) => videoUri);

registerApp({
  ...services,
  authBrowser: devAuthBrowser,
  backgroundTask: { register: async () => undefined },
  maps: { ...services.maps, isAvailable: true },
});
