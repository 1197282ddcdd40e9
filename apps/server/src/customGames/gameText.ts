import { normalizeGameText, validateGameText, type GameText } from '@card-table/protocol';
import { ApiError } from '../http/ApiError';
import { containsProfanity } from '../users/wordFilter';

const TEXT_FIELDS = ['name', 'notes', 'tips'] as const;

export function parseGameText(input: GameText): GameText {
  const [error] = validateGameText(input);
  if (error) throw new ApiError('invalidGameText', { ...error });
  return normalizeGameText(input);
}

/** Applies the word filter, once other players are about to see `text`. */
export function requireAllowedText(text: GameText): void {
  const field = TEXT_FIELDS.find((name) => [text[name]].flat().some(containsProfanity));
  if (field) throw new ApiError('textNotAllowed', { field });
}
