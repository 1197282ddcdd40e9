// The steps of deleting an account without the app. They are plain forms, with no script.
import { EMAIL_CODE_LIFETIME_MINUTES, EMAIL_MAX_LENGTH } from '@card-table/protocol';
import { html } from 'hono/html';
import type { ApiError } from '../http/ApiError';
import { getLocalizedPath, type PageLocale } from '../pages/pageLocale';
import { renderPage, type Html } from '../pages/renderPage';

export const DELETION_PATH = '/account/delete';
export const DELETION_CONFIRMATION_PATH = `${DELETION_PATH}/confirm`;

const MINUTE_SECONDS = 60;

export type FormFields = Partial<Record<string, string>>;

function getErrorText({ text }: PageLocale, { detail: { code, params } }: ApiError): string {
  const { errors } = text.deletion;
  switch (code) {
    case 'codeIncorrect':
      return errors.formatCodeIncorrect(Number(params.remainingAttempts));
    case 'codeExpired':
      return errors.codeExpired;
    case 'rateLimited':
      return errors.formatRateLimited(Math.ceil(Number(params.retryAfterSeconds) / MINUTE_SECONDS));
    case 'invalidRequest':
      return params.field === 'code' ? errors.invalidCode : errors.invalidEmail;
    default:
      return errors.sendFailed;
  }
}

function renderError(locale: PageLocale, error: ApiError | undefined): Html | null {
  return error ? html`<p class="error" role="alert">${getErrorText(locale, error)}</p>` : null;
}

export function renderEmailForm(
  locale: PageLocale,
  { email = '' }: FormFields,
  error?: ApiError,
): Html {
  const { deletion } = locale.text;
  const actionPath = getLocalizedPath(DELETION_PATH, locale.language);
  const panel = html`<form id="deletion" method="post" action="${actionPath}">
    <label for="email">${deletion.emailLabel}</label>
    <input
      id="email"
      name="email"
      value="${email}"
      inputmode="email"
      autocomplete="email"
      autocapitalize="none"
      maxlength="${EMAIL_MAX_LENGTH}"
      required
    />
    ${renderError(locale, error)}
  </form>`;
  const body = html`<button class="button primary" form="deletion">${deletion.sendCode}</button>
    <p class="note">${deletion.inAppHint}</p>`;
  return renderPage(locale, {
    title: deletion.title,
    description: deletion.description,
    panel,
    body,
  });
}

export function renderCodeForm(
  locale: PageLocale,
  { email = '', removePublishedGames }: FormFields,
  error?: ApiError,
): Html {
  const { deletion } = locale.text;
  const actionPath = getLocalizedPath(DELETION_CONFIRMATION_PATH, locale.language);
  const panel = html`<form id="deletion" method="post" action="${actionPath}">
    <input type="hidden" name="email" value="${email}" />
    <label for="code">${deletion.codeLabel}</label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
    <label class="option">
      <input
        type="checkbox"
        name="removePublishedGames"
        value="true"
        ${removePublishedGames ? 'checked' : ''}
      />
      ${deletion.removeGames}
    </label>
    ${renderError(locale, error)}
  </form>`;
  const restartPath = getLocalizedPath(DELETION_PATH, locale.language);
  const body = html`<button class="button danger" form="deletion">${deletion.confirm}</button>
    <a class="button" href="${restartPath}">${deletion.requestNewCode}</a>`;
  const description = deletion.formatCodeSent(email, EMAIL_CODE_LIFETIME_MINUTES);
  return renderPage(locale, { title: deletion.codeTitle, description, panel, body });
}

export function renderDeletionResult(locale: PageLocale, wasDeleted: boolean): Html {
  const { deletion } = locale.text;
  const body = html`<p class="note">${deletion.closeHint}</p>`;
  return renderPage(locale, { ...(wasDeleted ? deletion.deleted : deletion.noAccount), body });
}
