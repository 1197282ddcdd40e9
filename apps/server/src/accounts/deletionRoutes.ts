import { ERROR_STATUSES } from '@card-table/protocol';
import { Hono, type Context } from 'hono';
import type { Components } from '../components';
import { ApiError } from '../http/ApiError';
import type { HttpEnvironment } from '../http/environment';
import { validateInput } from '../http/validation';
import { getPageLocale, type PageLocale } from '../pages/pageLocale';
import { pageMiddleware } from '../pages/pageMiddleware';
import type { Html } from '../pages/renderPage';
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
  renderForm: (locale: PageLocale, fields: FormFields, error: ApiError) => Html,
  submitForm: (locale: PageLocale, fields: FormFields) => Promise<Awaited<Html>>,
): Promise<Response> {
  const fields = Object.fromEntries(new URLSearchParams(await context.req.text()));
  const locale = getPageLocale(context);
  context.header('Cache-Control', 'no-store');
  try {
    return context.html(await submitForm(locale, fields));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return context.html(renderForm(locale, fields, error), ERROR_STATUSES[error.detail.code]);
  }
}

export function createDeletionRoutes(components: Components): Hono<HttpEnvironment> {
  const { accounts, emailCodes, getClientAddress } = components;
  const routes = new Hono<HttpEnvironment>();

  routes.get(DELETION_PATH, pageMiddleware, (context) =>
    context.html(renderEmailForm(getPageLocale(context), {})),
  );

  routes.post(DELETION_PATH, pageMiddleware, (context) =>
    handleForm(context, renderEmailForm, async (locale, fields) => {
      const { email } = validateInput(emailCodeSchema, { email: fields.email });
      await emailCodes.sendCode(
        { email, purpose: 'deletion' },
        locale.language,
        getClientAddress(context),
      );
      return renderCodeForm(locale, { email });
    }),
  );

  routes.post(DELETION_CONFIRMATION_PATH, pageMiddleware, (context) =>
    handleForm(context, renderCodeForm, async (locale, { removePublishedGames, ...fields }) => {
      const { email, code } = validateInput(verifyCodeSchema, fields);
      const options = validateInput(deletionOptionsSchema, { removePublishedGames });
      return renderDeletionResult(locale, await accounts.deleteAccountByCode(email, code, options));
    }),
  );

  return routes;
}
