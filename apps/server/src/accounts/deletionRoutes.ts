import { DEFAULT_LANGUAGE, ERROR_STATUSES, LANGUAGES } from '@card-table/protocol';
import { Hono, type Context } from 'hono';
import { accepts } from 'hono/accepts';
import type { Components } from '../components';
import { ApiError } from '../http/ApiError';
import type { HttpEnvironment } from '../http/environment';
import { validateInput } from '../http/validation';
import type { Html } from '../links/landingPage';
import { pageHeaders } from '../links/linkRoutes';
import { deletionOptionsSchema, emailCodeSchema, verifyCodeSchema } from './accountSchemas';
import {
  DELETION_CONFIRMATION_PATH,
  DELETION_PATH,
  renderCodeForm,
  renderDeletionResult,
  renderEmailForm,
  type FormFields,
} from './deletionPage';

/** Responds with the page that `submitForm` returns, or with the form again and its error. */
async function handleForm(
  context: Context,
  renderForm: (fields: FormFields, error: ApiError) => Html,
  submitForm: (fields: FormFields) => Promise<Awaited<Html>>,
): Promise<Response> {
  const fields = Object.fromEntries(new URLSearchParams(await context.req.text()));
  context.header('Cache-Control', 'no-store');
  try {
    return context.html(await submitForm(fields));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return context.html(renderForm(fields, error), ERROR_STATUSES[error.detail.code]);
  }
}

export function createDeletionRoutes(components: Components): Hono<HttpEnvironment> {
  const { accounts, emailCodes, getClientAddress } = components;
  const routes = new Hono<HttpEnvironment>();

  routes.get(DELETION_PATH, pageHeaders, (context) => context.html(renderEmailForm({})));

  routes.post(DELETION_PATH, pageHeaders, (context) =>
    handleForm(context, renderEmailForm, async (fields) => {
      const browserLanguage = accepts(context, {
        header: 'Accept-Language',
        supports: [...LANGUAGES],
        default: DEFAULT_LANGUAGE,
      });
      const request = { email: fields.email, language: browserLanguage };
      const { email, language = DEFAULT_LANGUAGE } = validateInput(emailCodeSchema, request);
      await emailCodes.sendCode(
        { email, purpose: 'deletion' },
        language,
        getClientAddress(context),
      );
      return renderCodeForm({ email });
    }),
  );

  routes.post(DELETION_CONFIRMATION_PATH, pageHeaders, (context) =>
    handleForm(context, renderCodeForm, async ({ removePublishedGames, ...fields }) => {
      const { email, code } = validateInput(verifyCodeSchema, fields);
      const options = validateInput(deletionOptionsSchema, { removePublishedGames });
      return renderDeletionResult(await accounts.deleteAccountByCode(email, code, options));
    }),
  );

  return routes;
}
