// The steps of deleting an account without the app. They are plain forms, with no script.
import { EMAIL_CODE_LIFETIME_MINUTES, EMAIL_MAX_LENGTH } from '@card-table/protocol';
import { html } from 'hono/html';
import type { ApiError } from '../http/ApiError';
import { renderPage, type Html } from '../links/landingPage';

export const DELETION_PATH = '/account/delete';
export const DELETION_CONFIRMATION_PATH = `${DELETION_PATH}/confirm`;

const MINUTE_SECONDS = 60;

export type FormFields = Partial<Record<string, string>>;

function getErrorText({ detail: { code, params } }: ApiError): string {
  switch (code) {
    case 'codeIncorrect':
      return `That code is not right. Tries left: ${String(params.remainingAttempts)}.`;
    case 'codeExpired':
      return 'This code no longer works. Ask for a new one.';
    case 'rateLimited':
      return `Too many attempts. Try again in ${Math.ceil(Number(params.retryAfterSeconds) / MINUTE_SECONDS)} min.`;
    case 'invalidRequest':
      return params.field === 'code'
        ? 'Enter the six digits from the email.'
        : 'Enter an email address, like you@example.com.';
    default:
      return 'We could not send the email. Please try again later.';
  }
}

function renderError(error: ApiError | undefined): Html | null {
  return error ? html`<p class="error" role="alert">${getErrorText(error)}</p>` : null;
}

export function renderEmailForm({ email = '' }: FormFields, error?: ApiError): Html {
  const form = html`<form id="deletion" method="post" action="${DELETION_PATH}">
    <label for="email">Your account’s email</label>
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
    ${renderError(error)}
  </form>`;
  const actions = html`<button class="button primary" form="deletion">Email me a code</button>
    <p class="note">You can also do this in the app’s Settings, even as a guest.</p>`;
  return renderPage(
    'Delete your account',
    'This erases your email, profile, friends, game drafts and online match history at once, and cannot be undone.',
    form,
    actions,
  );
}

export function renderCodeForm(
  { email = '', removePublishedGames }: FormFields,
  error?: ApiError,
): Html {
  const form = html`<form id="deletion" method="post" action="${DELETION_CONFIRMATION_PATH}">
    <input type="hidden" name="email" value="${email}" />
    <label for="code">Six-digit code</label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required />
    <label class="option">
      <input
        type="checkbox"
        name="removePublishedGames"
        value="true"
        ${removePublishedGames ? 'checked' : ''}
      />
      Also remove the games I published. Otherwise they stay up without my name.
    </label>
    ${renderError(error)}
  </form>`;
  const actions = html`<button class="button danger" form="deletion">Delete for good</button>
    <a class="button" href="${DELETION_PATH}">Ask for a new code</a>`;
  return renderPage(
    'Check your email',
    `We sent a code to ${email}. It expires in ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`,
    form,
    actions,
  );
}

export function renderDeletionResult(wasDeleted: boolean): Html {
  const note = html`<p class="note">You can close this page.</p>`;
  return wasDeleted
    ? renderPage('Account deleted', 'Your data is erased. Thank you for playing.', null, note)
    : renderPage('Nothing to delete', 'There is no account with this email.', null, note);
}
