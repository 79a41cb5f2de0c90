import { Router } from 'express';
import { APP_REDIRECT_URL } from '../src/modules/auth/oidc/service';

/**
 * A browser and Expo Go cannot open the app's URL scheme. They append `return_url` to the
 * authorization URL, and the callback of that sign-in redirects there instead.
 */
export function createReturnUrlRouter(consentPath: string): Router {
  const returnUrlsByState = new Map<unknown, string>();
  const router = Router();
  router.get(consentPath, ({ query }, _response, next) => {
    if (typeof query.return_url === 'string') returnUrlsByState.set(query.state, query.return_url);
    next();
  });
  router.get('/auth/:provider/callback', ({ query }, response, next) => {
    const returnUrl = returnUrlsByState.get(query.state);
    if (returnUrl) {
      const setLocation = response.location.bind(response);
      response.location = (url) => setLocation(url.replace(APP_REDIRECT_URL, returnUrl));
    }
    next();
  });
  return router;
}
