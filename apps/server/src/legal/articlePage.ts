import { LANGUAGES, PRIVACY_PATH, SUPPORT_PATH, TERMS_PATH } from '@card-table/protocol';
import { html } from 'hono/html';
import { DELETION_PATH } from '../accounts/deletionPage';
import { getLocalizedPath, PAGE_TEXT, type PageLocale } from '../pages/pageLocale';
import { renderPage, type Html } from '../pages/renderPage';

export const ARTICLE_PAGES = [
  { id: 'support', path: SUPPORT_PATH },
  { id: 'privacy', path: PRIVACY_PATH },
  { id: 'terms', path: TERMS_PATH },
] as const;

type ArticlePage = (typeof ARTICLE_PAGES)[number];

const LINKED_PAGES = [...ARTICLE_PAGES, { id: 'deletion', path: DELETION_PATH }] as const;

function renderPageLinks({ language, text }: PageLocale, currentPage: ArticlePage): Html {
  const links = LINKED_PAGES.filter((page) => page !== currentPage).map(
    ({ id, path }) => html`<a href="${getLocalizedPath(path, language)}">${text[id].title}</a>`,
  );
  return html`<nav class="links">${links}</nav>`;
}

function renderLanguageLinks(locale: PageLocale, { path }: ArticlePage): Html {
  const links = LANGUAGES.map((language) => {
    const href = getLocalizedPath(path, language);
    const isCurrent = String(language === locale.language);
    const name = PAGE_TEXT[language].languageName;
    return html`<a href="${href}" lang="${language}" aria-current="${isCurrent}">${name}</a>`;
  });
  return html`<nav class="links" aria-label="${locale.text.languageMenu}">${links}</nav>`;
}

export function renderArticlePage(
  locale: PageLocale,
  page: ArticlePage,
  contactEmail: string,
): Html {
  const { title, description, sections } = locale.text[page.id];
  const body = html`<article>
      ${sections.map(
        ({ heading, text }) =>
          html`<h2>${heading}</h2>
            <p>${text}</p>`,
      )}
      <h2>${locale.text.contact}</h2>
      <a class="button primary" href="mailto:${contactEmail}">${contactEmail}</a>
    </article>
    ${renderPageLinks(locale, page)} ${renderLanguageLinks(locale, page)}`;
  return renderPage(locale, { title, description, body });
}
