import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { REQUEST_TIMEOUT_MS } from '@/constants/timing';
import type { Problem } from '@/types/api';

import { NoAnswerError, ProblemError } from './errors';

export interface TransportOptions {
  apiUrl: string;
  getSessionToken(): string | undefined;
  /** Called when the server refuses the current session token. */
  onUnauthenticated(): void;
}

/** Resolves to the response body, or rejects with a `ProblemError` or a `NoAnswerError`. */
type SendRequest = <Body>(config: AxiosRequestConfig) => Promise<Body>;

export function createTransport(options: TransportOptions): SendRequest {
  const client = create({
    baseURL: options.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Without it, the iOS URL cache can write request bodies and headers to disk.
    headers: { 'Cache-Control': 'no-store' },
    validateStatus: null,
  });

  async function requestWithDeadline<Body>(
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse<Body>> {
    // The iOS timeout measures idle time only, so a slow response needs its own deadline.
    const controller = new AbortController();
    const deadlineTimer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    const startedAtMs = Date.now();
    try {
      const response = await client.request<Body>({ ...config, signal: controller.signal });
      // Timers stop while the app is suspended, so a response can be handled long after it arrived.
      if (Date.now() - startedAtMs > REQUEST_TIMEOUT_MS) {
        throw new NoAnswerError(`${config.url} answered after ${REQUEST_TIMEOUT_MS} ms`);
      }
      return response;
    } catch (error) {
      // An axios error holds the request's credentials, so it is not kept as the cause.
      if (isAxiosError(error)) throw new NoAnswerError(`${config.url} failed with ${error.code}`);
      throw error;
    } finally {
      clearTimeout(deadlineTimer);
    }
  }

  return async <Body>(config: AxiosRequestConfig) => {
    const sessionToken = options.getSessionToken();
    const { status, data, headers } = await requestWithDeadline<Body>({
      ...config,
      headers: sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {},
    });

    if (status === 204 || (status < 300 && isJsonObject(data))) return data;
    if (!isProblem(data)) {
      throw new NoAnswerError(`${config.url} returned status ${status} without an API body`);
    }
    const isCurrentSession = sessionToken === options.getSessionToken();
    if (data.code === 'UNAUTHENTICATED' && isCurrentSession) options.onUnauthenticated();
    throw new ProblemError(data, Number(headers['retry-after']) || null);
  };
}

function isJsonObject(body: unknown): body is object {
  return typeof body === 'object' && body !== null;
}

/** A captive portal or a proxy can send any status, so only a problem document is a refusal. */
function isProblem(body: unknown): body is Problem {
  return isJsonObject(body) && 'code' in body && 'status' in body;
}
