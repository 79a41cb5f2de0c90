import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@daytile/domain/limits';
import escapeHtml from 'escape-html';
import { RESET_MESSAGES, type Language } from './messages';
import { PAGE_STYLE } from './page-style';

export type ResetFormError = 'lengthError' | 'mismatchError';

const LOGO = `<svg width="28" height="28" viewBox="0 0 28 28" aria-hidden="true">
<rect width="13" height="13" rx="4" fill="var(--tint2)"/><rect x="15" width="13" height="13" rx="4" fill="var(--accent)"/>
<rect y="15" width="13" height="13" rx="4" fill="var(--tint3)"/><rect x="15" y="15" width="13" height="13" rx="4" fill="var(--tint1)"/>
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
