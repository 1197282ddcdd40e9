/**
 * The articles and case endings that agree with a rank's name, keyed by form. A language defines the
 * forms that its messages use, as `{{article.definite}}{{card}}`, so an article includes its space.
 */
export type Articles = Record<string, string>;
