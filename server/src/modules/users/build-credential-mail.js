import escapeHtml from 'escape-html';
import {TEMPORARY_PASSWORD_TTL_H} from '../auth/temporary-passwords.js';

const INSTRUCTIONS = `The password works for ${TEMPORARY_PASSWORD_TTL_H} hours. After you sign in, the app asks you to choose your own.`;
const CLOSING = 'If you did not expect this message, tell your administrator.';

const LABEL_STYLE = 'margin:16px 0 2px;font-size:14px;color:#555c70';
const VALUE_STYLE = 'margin:0;font-size:22px;font-weight:700';

function renderHtmlField(label, value) {
  return `<p style="${LABEL_STYLE}">${label}</p><p style="${VALUE_STYLE}">${escapeHtml(value)}</p>`;
}

/** Returns the nodemailer message that carries `temporaryPassword` to `user`. */
export function buildCredentialMail({
  user,
  temporaryPassword,
  organizationName,
}) {
  const greeting = `Hello ${user.displayName},`;
  const introduction = `${organizationName ?? 'Your administrator'} has issued you a temporary password for the Cratelane app.`;

  return {
    to: {name: user.displayName, address: user.email},
    subject: 'Your temporary Cratelane password',
    text: [
      greeting,
      introduction,
      `Username: ${user.username}\nTemporary password: ${temporaryPassword}`,
      INSTRUCTIONS,
      CLOSING,
    ].join('\n\n'),
    html: `<div lang="en" style="max-width:480px;font:16px/1.5 system-ui,sans-serif">
<p>${escapeHtml(greeting)}</p>
<p>${escapeHtml(introduction)}</p>
${renderHtmlField('Username', user.username)}
${renderHtmlField('Temporary password', temporaryPassword)}
<p>${INSTRUCTIONS}</p>
<p>${CLOSING}</p>
</div>`,
  };
}
