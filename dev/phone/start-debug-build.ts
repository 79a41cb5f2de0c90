import { registerApp } from '@/register-app';
import { compressVideo } from '@/services/native/video-compression';

import { createPhoneServices } from './phone-services';

registerApp(createPhoneServices(compressVideo));
