import { registerApp } from '@/register-app';
import { createNativeServices } from '@/services/native/native-services';
import { compressVideo } from '@/services/native/video-compression';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

registerApp(
  createNativeServices({
    apiUrl: apiUrl.replace(/\/$/, ''),
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
    compressVideo,
  }),
);
