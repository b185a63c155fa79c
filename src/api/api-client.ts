import { create, isAxiosError } from 'axios';

import { toApiError } from './api-error';
import { createClient, type Client } from './generated/client';

export const REQUEST_TIMEOUT_MS = 10_000;

/** Pass it to any generated call as `client`. A failed call throws `ApiError`. */
export type ApiClient = Client;

export interface Credentials {
  getToken(): string | undefined;
  /** Receives the token that the refused request carried. */
  onUnauthorized(token: string): void;
}

export function createApiClient(baseUrl: string, credentials?: Credentials): ApiClient {
  const axios = create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });

  axios.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && error.response?.status === 401) {
      const header = error.config?.headers.Authorization;
      if (typeof header === 'string') credentials?.onUnauthorized(header.replace('Bearer ', ''));
    }
    throw toApiError(error);
  });

  return createClient({ axios, auth: () => credentials?.getToken(), throwOnError: true });
}
