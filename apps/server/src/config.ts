import { DEFAULT_PROTOCOL_VERSION, PROTOCOL_VERSION } from '@card-table/protocol';
import Joi from 'joi';
import { StartupError } from './StartupError';

const DEFAULT_PORT = 3000;
const MAX_SHUTDOWN_DELAY_SECONDS = 300;
const MIN_SESSION_SECRET_LENGTH = 32;

export interface RateLimitConfig {
  guestsPerHour: number;
  codesPerEmailPerHour: number;
  codesPerClientPerHour: number;
  failedLookupsPerMinute: number;
  friendRequestsPerHour: number;
  reportsPerHour: number;
  invitesPerHour: number;
  receiptsPerHour: number;
  quickMatchPollsPerMinute: number;
  draftSavesPerHour: number;
  rulesChecksPerHour: number;
  searchesPerMinute: number;
  progressSyncsPerMinute: number;
  emojisPerMinute: number;
  liveMessagesPerMinute: number;
}

export interface AppLinkConfig {
  appleTeamId?: string;
  androidFingerprints: string[];
  appStoreUrl?: string;
  playStoreUrl?: string;
}

export interface Config {
  port: number;
  metricsPort?: number;
  metricsHost: string;
  shutdownDelayMs: number;
  minProtocolVersion: number;
  databaseUrl: string;
  redisUrl?: string;
  sessionSecret: string;
  publicUrl: string;
  smtpUrl: string;
  mailFrom: string;
  contactEmail: string;
  expoAccessToken?: string;
  logLevel: string;
  trustedProxies: string[];
  rateLimits: RateLimitConfig;
  appLinks: AppLinkConfig;
}

interface Environment {
  PORT: number;
  METRICS_PORT?: number;
  METRICS_HOST: string;
  SHUTDOWN_DELAY_SECONDS: number;
  MIN_PROTOCOL_VERSION: number;
  DATABASE_URL: string;
  REDIS_URL?: string;
  SESSION_SECRET: string;
  PUBLIC_URL: string;
  SMTP_URL: string;
  MAIL_FROM?: string;
  CONTACT_EMAIL?: string;
  EXPO_ACCESS_TOKEN?: string;
  LOG_LEVEL: string;
  TRUSTED_PROXIES: string[];
  GUESTS_PER_HOUR: number;
  CODES_PER_EMAIL_PER_HOUR: number;
  CODES_PER_CLIENT_PER_HOUR: number;
  FAILED_LOOKUPS_PER_MINUTE: number;
  FRIEND_REQUESTS_PER_HOUR: number;
  REPORTS_PER_HOUR: number;
  INVITES_PER_HOUR: number;
  RECEIPTS_PER_HOUR: number;
  QUICK_MATCH_POLLS_PER_MINUTE: number;
  DRAFT_SAVES_PER_HOUR: number;
  RULES_CHECKS_PER_HOUR: number;
  SEARCHES_PER_MINUTE: number;
  PROGRESS_SYNCS_PER_MINUTE: number;
  EMOJIS_PER_MINUTE: number;
  LIVE_MESSAGES_PER_MINUTE: number;
  APPLE_TEAM_ID?: string;
  ANDROID_CERT_FINGERPRINTS: string[];
  APP_STORE_URL?: string;
  PLAY_STORE_URL?: string;
}

export function createListSchema(itemSchema: Joi.StringSchema): Joi.AnySchema {
  const listSchema = Joi.array<string[]>().items(itemSchema.trim());
  return Joi.string()
    .custom((list: string, helpers) => {
      const result = listSchema.validate(list.split(','), { errors: { label: false } });
      if (!result.error) return result.value;
      return helpers.message(
        { custom: '{{#label}} has an item that {#reason}' },
        { reason: result.error.message },
      );
    })
    .default([]);
}

const httpUrl = Joi.string().uri({ scheme: ['http', 'https'] });
// An app that is told to update needs a link to its store.
const storeUrl = httpUrl.when('MIN_PROTOCOL_VERSION', {
  is: Joi.number().greater(DEFAULT_PROTOCOL_VERSION),
  then: Joi.required(),
});
const limit = Joi.number().integer().min(1);

const environmentSchema = Joi.object<Environment>({
  PORT: Joi.number().port().default(DEFAULT_PORT),
  METRICS_PORT: Joi.number().port(),
  METRICS_HOST: Joi.string().ip({ cidr: 'forbidden' }).default('127.0.0.1'),
  SHUTDOWN_DELAY_SECONDS: Joi.number().min(0).max(MAX_SHUTDOWN_DELAY_SECONDS).default(0),
  MIN_PROTOCOL_VERSION: Joi.number()
    .integer()
    .min(DEFAULT_PROTOCOL_VERSION)
    .max(PROTOCOL_VERSION)
    .default(DEFAULT_PROTOCOL_VERSION),
  REDIS_URL: Joi.string().uri({ scheme: ['redis', 'rediss'] }),
  DATABASE_URL: Joi.string()
    .pattern(/^postgres(ql)?:\/\//)
    .required()
    .messages({ 'string.pattern.base': '{{#label}} must start with postgres://' }),
  SESSION_SECRET: Joi.string().min(MIN_SESSION_SECRET_LENGTH).required(),
  PUBLIC_URL: httpUrl.required(),
  SMTP_URL: Joi.string()
    .uri({ scheme: ['smtp', 'smtps'] })
    .required(),
  MAIL_FROM: Joi.string(),
  CONTACT_EMAIL: Joi.string().email({ tlds: false }),
  EXPO_ACCESS_TOKEN: Joi.string(),
  LOG_LEVEL: Joi.string().valid('debug', 'info', 'warn', 'error', 'silent').default('info'),
  TRUSTED_PROXIES: createListSchema(Joi.string().ip()),
  GUESTS_PER_HOUR: limit.default(120),
  CODES_PER_EMAIL_PER_HOUR: limit.default(5),
  CODES_PER_CLIENT_PER_HOUR: limit.default(60),
  FAILED_LOOKUPS_PER_MINUTE: limit.default(30),
  FRIEND_REQUESTS_PER_HOUR: limit.default(60),
  REPORTS_PER_HOUR: limit.default(10),
  INVITES_PER_HOUR: limit.default(60),
  RECEIPTS_PER_HOUR: limit.default(120),
  QUICK_MATCH_POLLS_PER_MINUTE: limit.default(180),
  DRAFT_SAVES_PER_HOUR: limit.default(600),
  RULES_CHECKS_PER_HOUR: limit.default(30),
  SEARCHES_PER_MINUTE: limit.default(120),
  PROGRESS_SYNCS_PER_MINUTE: limit.default(120),
  EMOJIS_PER_MINUTE: limit.default(20),
  LIVE_MESSAGES_PER_MINUTE: limit.default(120),
  APPLE_TEAM_ID: Joi.string().alphanum().length(10),
  ANDROID_CERT_FINGERPRINTS: createListSchema(
    Joi.string()
      .uppercase()
      .pattern(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'SHA-256 fingerprint'),
  ),
  APP_STORE_URL: storeUrl,
  PLAY_STORE_URL: storeUrl,
});

/** An empty variable counts as unset. */
export function validateEnvironment<Value>(
  schema: Joi.ObjectSchema<Value>,
  variables: NodeJS.Dict<string>,
): Value {
  const setVariables = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const result = schema.validate(setVariables, { stripUnknown: true, abortEarly: false });
  if (result.error) throw new StartupError(`Invalid environment: ${result.error.message}.`);
  return result.value;
}

/** Validates the environment variables that docs/deployment.md lists. */
export function parseConfig(variables: NodeJS.Dict<string>): Config {
  const environment = validateEnvironment(environmentSchema, variables);
  const { hostname } = new URL(environment.PUBLIC_URL);
  return {
    port: environment.PORT,
    metricsPort: environment.METRICS_PORT,
    metricsHost: environment.METRICS_HOST,
    shutdownDelayMs: environment.SHUTDOWN_DELAY_SECONDS * 1000,
    minProtocolVersion: environment.MIN_PROTOCOL_VERSION,
    databaseUrl: environment.DATABASE_URL,
    redisUrl: environment.REDIS_URL,
    sessionSecret: environment.SESSION_SECRET,
    publicUrl: environment.PUBLIC_URL,
    smtpUrl: environment.SMTP_URL,
    mailFrom: environment.MAIL_FROM ?? `Card Table <no-reply@${hostname}>`,
    contactEmail: environment.CONTACT_EMAIL ?? `support@${hostname}`,
    expoAccessToken: environment.EXPO_ACCESS_TOKEN,
    logLevel: environment.LOG_LEVEL,
    trustedProxies: environment.TRUSTED_PROXIES,
    rateLimits: {
      guestsPerHour: environment.GUESTS_PER_HOUR,
      codesPerEmailPerHour: environment.CODES_PER_EMAIL_PER_HOUR,
      codesPerClientPerHour: environment.CODES_PER_CLIENT_PER_HOUR,
      failedLookupsPerMinute: environment.FAILED_LOOKUPS_PER_MINUTE,
      friendRequestsPerHour: environment.FRIEND_REQUESTS_PER_HOUR,
      reportsPerHour: environment.REPORTS_PER_HOUR,
      receiptsPerHour: environment.RECEIPTS_PER_HOUR,
      invitesPerHour: environment.INVITES_PER_HOUR,
      quickMatchPollsPerMinute: environment.QUICK_MATCH_POLLS_PER_MINUTE,
      draftSavesPerHour: environment.DRAFT_SAVES_PER_HOUR,
      rulesChecksPerHour: environment.RULES_CHECKS_PER_HOUR,
      searchesPerMinute: environment.SEARCHES_PER_MINUTE,
      progressSyncsPerMinute: environment.PROGRESS_SYNCS_PER_MINUTE,
      emojisPerMinute: environment.EMOJIS_PER_MINUTE,
      liveMessagesPerMinute: environment.LIVE_MESSAGES_PER_MINUTE,
    },
    appLinks: {
      appleTeamId: environment.APPLE_TEAM_ID,
      androidFingerprints: environment.ANDROID_CERT_FINGERPRINTS,
      appStoreUrl: environment.APP_STORE_URL,
      playStoreUrl: environment.PLAY_STORE_URL,
    },
  };
}
