import type { ErrorDetail } from '@card-table/protocol';
import { proxy } from 'valtio';
import { z } from 'zod';

const storeUrlsSchema = z.object({
  appStoreUrl: z.string().optional(),
  playStoreUrl: z.string().optional(),
});

type StoreUrls = z.infer<typeof storeUrlsSchema>;

/** `storeUrls` is set while the server refuses this version. Each launch asks the server anew. */
export const requiredUpdate = proxy<{ storeUrls: StoreUrls | null }>({ storeUrls: null });

export function recordRefusal({ code, params }: ErrorDetail): void {
  if (code !== 'updateRequired') return;
  requiredUpdate.storeUrls ??= storeUrlsSchema.catch({}).parse(params);
}

export function recordAcceptance(): void {
  requiredUpdate.storeUrls = null;
}
