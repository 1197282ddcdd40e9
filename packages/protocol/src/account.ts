import type { BotSpeed } from '@card-table/engine';

import type { Language, LanguageSetting } from './language';

export const REDUCED_MOTION_MODES = ['system', 'on', 'off'] as const;

/** A friend code uses `TABLE_CODE_ALPHABET`. */
export const FRIEND_CODE_LENGTH = 8;

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;
export const EMAIL_CODE_MAX_ATTEMPTS = 5;

export const EMAIL_MAX_LENGTH = 254;

// Excludes everything that separates or quotes addresses in a mail header.
const EMAIL =
  /^[\p{L}\p{N}_%+'#&=-]+(\.[\p{L}\p{N}_%+'#&=-]+)*@([\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u;
const EMAIL_CODE = new RegExp(`(?<!\\d)\\d(?:[\\s-]?\\d){${EMAIL_CODE_LENGTH - 1}}(?!\\d)`);

export type Role = 'player' | 'moderator';

export interface Account {
  email: string;
  friendCode: string;
  role: Role;
}

export interface Settings {
  language: LanguageSetting;
  music: boolean;
  sounds: boolean;
  vibration: boolean;
  fourColorDeck: boolean;
  latinSuits: boolean;
  botSpeed: BotSpeed;
  reducedMotion: (typeof REDUCED_MOTION_MODES)[number];
}

/** `POST /auth/code` */
export interface EmailCodeRequest {
  email: string;
  language?: Language;
}

/** `POST /auth/verify`. A guest's token, if sent, names the guest who joins the account. */
export interface VerifyCodeRequest extends EmailCodeRequest {
  code: string;
  /** A new device id, which from then on opens the account through `POST /auth/guest`. */
  deviceId?: string;
}

/** Returns the address in its stored form, or null when `input` is not one address. */
export function parseEmail(input: string): string | null {
  const email = input.normalize('NFKC').trim().toLowerCase();
  return email.length <= EMAIL_MAX_LENGTH && EMAIL.test(email) ? email : null;
}

/** Finds a code in typed or pasted text, such as "123 456" or the email's subject. */
export function parseEmailCode(input: string): string | null {
  return EMAIL_CODE.exec(input)?.[0].replace(/\D/g, '') ?? null;
}
