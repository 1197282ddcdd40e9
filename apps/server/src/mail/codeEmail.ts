// Mail clients reliably support only tables, inline styles and system fonts.
import type { Language } from '@card-table/protocol';
import { html } from 'hono/html';
import type { CodePurpose } from '../database/schema';
import { CODE_EMAIL_TEXT } from './codeEmailText';
import type { MailContent } from './mailer';

const SERIF = 'Georgia, serif';
const SANS_SERIF = '-apple-system, Roboto, Helvetica, Arial, sans-serif';

const STYLES = {
  page: `background: #0C1815; font: 16px/24px ${SANS_SERIF}`,
  brand: `padding: 32px 0 20px; color: #F0C05A; font: bold 24px/28px ${SERIF}`,
  mat: 'padding: 32px 20px; border-radius: 24px; background: #14533F; color: #DCE9E2',
  suits: 'margin: 0 0 12px; color: #F0C05A; font-size: 20px; letter-spacing: 6px',
  title: `margin: 0 0 8px; color: #F6F1E4; font: bold 28px/34px ${SERIF}`,
  code: `margin: 24px 0; padding: 16px 0 16px 8px; border-radius: 16px; background: #FFFDF6; color: #1B2230; font: bold 36px/44px ${SANS_SERIF}; letter-spacing: 8px`,
  warning: 'padding: 20px 16px 32px; color: #B9CBC3; font-size: 14px; line-height: 20px',
};

/** The message holds no text that a user wrote. */
export async function renderCodeEmail(
  code: string,
  purpose: CodePurpose,
  language: Language,
): Promise<MailContent> {
  const { expiry, warning, [purpose]: purposeText } = CODE_EMAIL_TEXT[language];
  const { subject, title, instructions } = purposeText;
  const page = await html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${title}</title>
      </head>
      <body style="margin: 0; ${STYLES.page}">
        <table role="presentation" width="100%" style="${STYLES.page}">
          <tr>
            <td align="center" style="padding: 0 12px">
              <table role="presentation" width="100%" style="max-width: 440px">
                <tr>
                  <td align="center" style="${STYLES.brand}">Card Table</td>
                </tr>
                <tr>
                  <td align="center" style="${STYLES.mat}">
                    <p aria-hidden="true" style="${STYLES.suits}">
                      ♠&#xFE0E;♥&#xFE0E;♣&#xFE0E;♦&#xFE0E;
                    </p>
                    <h1 style="${STYLES.title}">${title}</h1>
                    <p style="margin: 0">${instructions}</p>
                    <p style="${STYLES.code}">${code}</p>
                    <p style="margin: 0">${expiry}</p>
                  </td>
                </tr>
                <tr>
                  <td align="center" style="${STYLES.warning}">${warning}</td>
                </tr>
              </table>
            </td>
          </tr>
        </table>
      </body>
    </html>`;
  return {
    subject: `${code} ${subject}`,
    text: [instructions, code, expiry, warning, 'Card Table'].join('\n\n'),
    html: page.toString(),
  };
}
