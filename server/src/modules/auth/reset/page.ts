import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@daytile/domain/limits';
import escapeHtml from 'escape-html';
import { RESET_MESSAGES, type Language } from './messages';
import { PAGE_STYLE } from './page-style';

export type ResetFormError = 'lengthError' | 'mismatchError';

const LOGO = `<svg width="32" height="32" viewBox="0 0 100 100" fill="#FFFFFF" aria-hidden="true">
<rect width="100" height="100" rx="26" fill="#1668E3"/>
<rect x="19.5" y="19.5" width="27" height="27" rx="8" opacity="0.45"/>
<rect x="53.5" y="19.5" width="27" height="27" rx="8"/>
<rect x="19.5" y="53.5" width="27" height="27" rx="8" opacity="0.75"/>
<circle cx="67" cy="67" r="13.5" fill="#FFC94D"/>
</svg>`;

/** `title` and `content` are HTML. */
export function renderPage(language: Language, title: string, content: string): string {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<link rel="icon" href="data:,">
<title>${title} · Daytile</title>
<style>${PAGE_STYLE}</style>
</head>
<body><main><header>${LOGO}Daytile</header><section><h1>${title}</h1>${content}</section></main></body>
</html>`;
}

function renderPasswordField(name: string, label: string, hint: string, error?: string): string {
  return `<label for="${name}">${label}</label>
<input id="${name}" name="${name}" type="password" autocomplete="new-password" required minlength="${MIN_PASSWORD_LENGTH}" maxlength="${MAX_PASSWORD_LENGTH}" aria-describedby="${name}-message"${error ? ' aria-invalid="true"' : ''}>
<p id="${name}-message" ${error ? 'class="error" role="alert"' : 'class="hint"'}>${error ?? hint}</p>`;
}

export function renderResetForm(language: Language, token: string, error?: ResetFormError): string {
  const messages = RESET_MESSAGES[language];
  const lengthError = error === 'lengthError' ? messages.lengthError : undefined;
  const mismatchError = error === 'mismatchError' ? messages.mismatchError : undefined;
  return renderPage(
    language,
    messages.formTitle,
    `<p>${messages.formIntro}</p>
<form method="post" action="form">
<input type="hidden" name="token" value="${escapeHtml(token)}">
<input type="hidden" name="language" value="${language}">
${renderPasswordField('password', messages.passwordLabel, messages.passwordHint, lengthError)}
${renderPasswordField('confirmation', messages.confirmationLabel, '', mismatchError)}
<button class="button">${messages.submit}</button>
</form>`,
  );
}

export function renderResetOutcome(language: Language, outcome: 'done' | 'expired'): string {
  const messages = RESET_MESSAGES[language];
  return renderPage(
    language,
    messages[`${outcome}Title`],
    `<p>${messages[`${outcome}Text`]}</p><a class="button" href="daytile://">${messages.openApp}</a>`,
  );
}
