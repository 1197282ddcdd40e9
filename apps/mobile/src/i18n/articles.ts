/**
 * The articles that agree with a rank's name, keyed by form. A language defines the forms that its
 * messages use, as `{{article.definite}}{{card}}`. Each value ends in its space or apostrophe.
 */
export type Articles = Record<string, string>;
