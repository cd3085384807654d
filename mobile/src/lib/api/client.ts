import type { ErrorBody } from '@nature-guide/contract';
import { create, isAxiosError, type AxiosInstance } from 'axios';

const TIMEOUT_MS = 20_000;

/** `network`: no answer came. `server`: a 5xx. `refused`: a 4xx. */
export type FailureKind = 'network' | 'timeout' | 'server' | 'refused';

const GENERAL_MESSAGES: Record<FailureKind, string> = {
  network: 'No connection out here. Try again when you have signal.',
  timeout: 'That took too long. The signal may be weak, so give it another try.',
  server: 'We are having trouble at our end. Try again in a moment.',
  refused: 'That did not go through. Please try again.',
};

/** Every failed call rejects with one of these, and its message is fit to show. */
export class ApiError extends Error {
  constructor(
    readonly kind: FailureKind,
    readonly status: number | null = null,
    /** Null when the answer was not our server's, such as a proxy's error page. */
    readonly body: ErrorBody | null = null,
  ) {
    super(body?.message ?? GENERAL_MESSAGES[kind]);
  }
}

function toApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<ErrorBody> | undefined>(error)) return error;
  if (!error.response) return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network');
  const { status, data } = error.response;
  const body = typeof data?.code === 'string' && data.message ? (data as ErrorBody) : null;
  return new ApiError(status >= 500 ? 'server' : 'refused', status, body);
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

export function isTemporary(error: unknown): boolean {
  return error instanceof ApiError && error.kind !== 'refused';
}

export function messageOf(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Please try again.';
}

/** `code` is the 401's, or the reason with which the socket was closed. */
export type TokenRefusalHandler = (token: string, code?: string) => void;

export interface ClientOptions {
  baseUrl: string;
  token: string | null;
  onTokenRefused?: TokenRefusalHandler;
}

/** A client holds one token for life, so work begun as one person cannot go out as another. */
export function createClient({ baseUrl, token, onTokenRefused }: ClientOptions): AxiosInstance {
  const client = create({
    baseURL: baseUrl,
    timeout: TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.response.use(
    (response) => {
      // A trailhead's Wi-Fi login page answers everything with 200. That is not our server.
      if (String(response.headers['content-type']).includes('html')) throw new ApiError('network');
      return response;
    },
    (error: unknown) => {
      const failure = toApiError(error);
      if (token && failure instanceof ApiError && failure.status === 401) {
        onTokenRefused?.(token, failure.body?.code);
      }
      throw failure;
    },
  );
  return client;
}
