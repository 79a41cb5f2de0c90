import escapeHtml from 'escape-html';
import { renderPage } from '../src/modules/auth/reset/page';

/** Passes the parameters of the authorization request on, with the chosen `login`. */
export function renderConsentPage(parameters: URLSearchParams): string {
  const hiddenInputs = [...parameters].map(
    ([name, value]) =>
      `<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(value)}">`,
  );
  const cancelQuery = new URLSearchParams({
    state: parameters.get('state') ?? '',
    error: 'access_denied',
  });
  const cancelUrl = `${parameters.get('redirect_uri')}?${cancelQuery.toString()}`;
  return renderPage(
    'en',
    'Development sign-in',
    `<p>This page stands in for Kakao, Google and Apple. Each name is a separate account.</p>
<form action="authorize">${hiddenInputs.join('')}
<label for="login">Account name</label>
<input id="login" name="login" value="tester" required pattern="[\\w\\-]+" autocapitalize="none">
<button class="button">Continue</button>
</form>
<a class="button" style="margin-top:8px;background:none;color:var(--accent)" href="${escapeHtml(cancelUrl)}">Cancel</a>`,
  );
}
