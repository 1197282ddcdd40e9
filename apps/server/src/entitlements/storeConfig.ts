import Joi from 'joi';
import { readFileSync } from 'node:fs';
import { createListSchema, validateEnvironment } from '../config';

/** Apple's Xcode and LocalTesting environments skip signature checks, so they are not offered. */
const APPLE_ENVIRONMENTS = ['Production', 'Sandbox'] as const;
export type AppleEnvironment = (typeof APPLE_ENVIRONMENTS)[number];

export interface AppleConfig {
  appId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificates: Buffer[];
  environments: AppleEnvironment[];
}

export interface GoogleConfig {
  serviceAccountEmail: string;
  privateKey: string;
  /** The service account that signs the Pub/Sub push requests. */
  pushAccountEmail: string;
}

export interface StoreConfig {
  apple?: AppleConfig;
  google?: GoogleConfig;
}

interface AppleVariables {
  APPLE_APP_ID: number;
  APPLE_ISSUER_ID: string;
  APPLE_KEY_ID: string;
  APPLE_KEY_FILE: Buffer;
  APPLE_ROOT_CERT_FILES: Buffer[];
  APPLE_ENVIRONMENTS: AppleEnvironment[];
}

interface ServiceAccountKey {
  client_email: string;
  private_key: string;
}

interface GoogleVariables {
  GOOGLE_KEY_FILE: ServiceAccountKey;
  GOOGLE_PUSH_ACCOUNT_EMAIL: string;
}

const fileSchema = Joi.string().custom((filePath: string) => readFileSync(filePath));

const appleSchema = Joi.object<AppleVariables>({
  APPLE_APP_ID: Joi.number().integer().required(),
  APPLE_ISSUER_ID: Joi.string().required(),
  APPLE_KEY_ID: Joi.string().required(),
  APPLE_KEY_FILE: fileSchema.required(),
  APPLE_ROOT_CERT_FILES: createListSchema(fileSchema).required(),
  APPLE_ENVIRONMENTS: createListSchema(Joi.string().valid(...APPLE_ENVIRONMENTS)).default([
    ...APPLE_ENVIRONMENTS,
  ]),
});

/** The error never quotes the file, which holds a private key. */
function readServiceAccountKey(filePath: string): ServiceAccountKey {
  const text = readFileSync(filePath, 'utf8');
  const keySchema = Joi.object<ServiceAccountKey>({
    client_email: Joi.string().required(),
    private_key: Joi.string().required(),
  });
  try {
    return Joi.attempt(JSON.parse(text), keySchema, { stripUnknown: true });
  } catch {
    throw new Error('the file is not a JSON key with client_email and private_key');
  }
}

const googleSchema = Joi.object<GoogleVariables>({
  GOOGLE_KEY_FILE: Joi.string().custom(readServiceAccountKey).required(),
  GOOGLE_PUSH_ACCOUNT_EMAIL: Joi.string().email({ tlds: false }).required(),
});

function parseAppleConfig(variables: NodeJS.Dict<string>): AppleConfig {
  const environment = validateEnvironment(appleSchema, variables);
  return {
    appId: environment.APPLE_APP_ID,
    issuerId: environment.APPLE_ISSUER_ID,
    keyId: environment.APPLE_KEY_ID,
    privateKey: environment.APPLE_KEY_FILE.toString(),
    rootCertificates: environment.APPLE_ROOT_CERT_FILES,
    environments: environment.APPLE_ENVIRONMENTS,
  };
}

function parseGoogleConfig(variables: NodeJS.Dict<string>): GoogleConfig {
  const environment = validateEnvironment(googleSchema, variables);
  return {
    serviceAccountEmail: environment.GOOGLE_KEY_FILE.client_email,
    privateKey: environment.GOOGLE_KEY_FILE.private_key,
    pushAccountEmail: environment.GOOGLE_PUSH_ACCOUNT_EMAIL,
  };
}

/** A store's key file enables that store, and then requires its other variables. */
export function parseStoreConfig(variables: NodeJS.Dict<string>): StoreConfig {
  return {
    apple: variables.APPLE_KEY_FILE ? parseAppleConfig(variables) : undefined,
    google: variables.GOOGLE_KEY_FILE ? parseGoogleConfig(variables) : undefined,
  };
}
