import { resolveCustomRules, type CustomRules, type Rules } from '@card-table/engine';
import { ApiError } from '../http/ApiError';

export function requireCustomRules(customRules: CustomRules): Rules {
  const resolution = resolveCustomRules(customRules);
  if (resolution.isValid) return resolution.rules;
  throw new ApiError('invalidCustomRules', { errors: resolution.errors });
}
