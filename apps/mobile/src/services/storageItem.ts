import { z } from 'zod';

import type { KeyValueStorage } from './services';

export interface StorageItemOptions<Value> {
  key: string;
  /** Increment when `schema` changes incompatibly; values of other versions are ignored. */
  version: number;
  schema: z.ZodType<Value>;
}

export interface StorageItem<Value> {
  /** Resolves to null when the value is missing, malformed or of another version. */
  read: (storage: KeyValueStorage) => Promise<Value | null>;
  write: (storage: KeyValueStorage, value: Value) => Promise<void>;
  remove: (storage: KeyValueStorage) => Promise<void>;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Declares one JSON value in storage that is validated whenever it is read. */
export function createStorageItem<Value>(options: StorageItemOptions<Value>): StorageItem<Value> {
  const { key, version, schema } = options;
  const envelopeSchema = z.object({ version: z.literal(version), value: z.unknown() });

  return {
    async read(storage) {
      const text = await storage.getItem(key);
      if (text === null) return null;
      const envelope = envelopeSchema.safeParse(parseJson(text));
      if (!envelope.success) return null;
      const value = schema.safeParse(envelope.data.value);
      return value.success ? value.data : null;
    },
    write: (storage, value) => storage.setItem(key, JSON.stringify({ version, value })),
    remove: (storage) => storage.removeItem(key),
  };
}
