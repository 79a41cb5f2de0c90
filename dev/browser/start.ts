import { maybeCompleteAuthSession } from 'expo-web-browser';

import { registerApp } from '@/register-app';

import { createBrowserServices } from './browser-services';
import { registerBoldHangulFonts } from './hangul-fonts';
import { simulateSafeArea } from './safe-area';

registerBoldHangulFonts();
if (globalThis.DAYTILE_SAFE_AREA_INSETS) simulateSafeArea(globalThis.DAYTILE_SAFE_AREA_INSETS);

// In the sign-in pop-up, this hands the callback URL to the opener, which closes the pop-up.
if (maybeCompleteAuthSession().type !== 'success') createBrowserServices().then(registerApp);
