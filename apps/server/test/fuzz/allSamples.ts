import { ACCOUNT_SAMPLES } from './accountSamples';
import { COMMUNITY_SAMPLES } from './communitySamples';
import type { Samples } from './sample';
import { SOCIAL_SAMPLES } from './socialSamples';
import { TABLE_SAMPLES } from './tableSamples';

/** One for each route of the server. */
export const SAMPLES: Samples = {
  ...ACCOUNT_SAMPLES,
  ...TABLE_SAMPLES,
  ...SOCIAL_SAMPLES,
  ...COMMUNITY_SAMPLES,
};
