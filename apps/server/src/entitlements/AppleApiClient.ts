import { AppStoreServerAPIClient, type Environment } from '@apple/app-store-server-library';
import fetch, { type Response } from 'node-fetch';
import { APP_ID } from '../links/associationFiles';
import { STORE_TIMEOUT_MS } from './purchaseVerifier';
import type { AppleConfig } from './storeConfig';

/** Adds a timeout, which the library's requests lack, and takes the API's origin. */
export class AppleApiClient extends AppStoreServerAPIClient {
  constructor(
    { privateKey, keyId, issuerId }: AppleConfig,
    environment: Environment,
    private readonly origin: string,
  ) {
    super(privateKey, keyId, issuerId, APP_ID, environment);
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ): Promise<Response> {
    const url = `${this.origin}${path}?${query.toString()}`;
    return fetch(url, { method, body, headers, timeout: STORE_TIMEOUT_MS });
  }
}
