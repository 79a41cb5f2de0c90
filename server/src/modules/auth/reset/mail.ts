import escapeHtml from 'escape-html';
import type { Mail } from '../../../mailer';
import { RESET_MESSAGES, type Language } from './messages';

export function createResetMail(to: string, resetUrl: string, language: Language): Mail {
  const { mailSubject, mailIntro, mailAction, mailOutro } = RESET_MESSAGES[language];
  return {
    to,
    subject: mailSubject,
    text: [mailIntro, resetUrl, mailOutro].join('\n\n'),
    html: `<div lang="${language}" style="max-width:440px;margin:0 auto;padding:24px;font:16px/1.5 system-ui,sans-serif">
<h1 style="font-size:22px">${mailSubject}</h1>
<p>${mailIntro}</p>
<p style="margin:24px 0"><a href="${escapeHtml(resetUrl)}" style="display:inline-block;padding:14px 24px;border-radius:16px;background:#1668E3;color:#FFFFFF;font-weight:600;text-decoration:none">${mailAction}</a></p>
<p style="font-size:13px">${mailOutro}</p>
</div>`,
  };
}
