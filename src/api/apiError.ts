import type { components } from '@/generated/api';

type ErrorBody = components['schemas']['ErrorBody'];

export type ErrorCode = components['schemas']['ErrorCode'];

/** `network` and `server` errors are temporary. A `rejected` request fails again unless changed. */
export type ApiErrorKind = 'network' | 'server' | 'unauthorized' | 'rejected';

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  /** Undefined when no response arrived. */
  readonly status: number | undefined;
  /** Undefined when the response did not come from the API, for example from a proxy. */
  readonly code: ErrorCode | undefined;
  readonly fields: ErrorBody['fields'];
  readonly retryAfterSeconds: number | undefined;

  constructor(message: string, status?: number, body?: Partial<ErrorBody>) {
    super(body?.message ?? message);

    this.name = 'ApiError';
    this.kind = classifyStatus(status);
    this.status = status;
    this.code = body?.code;
    this.fields = body?.fields;
    this.retryAfterSeconds = body?.retryAfterSeconds;
  }
}

/** Tells whether a request got no response. */
export function isNetworkError(error: unknown): boolean {
  return error instanceof ApiError && error.kind === 'network';
}

function classifyStatus(status: number | undefined): ApiErrorKind {
  if (status === undefined || status === 0) {
    return 'network';
  }
  if (status === 401) {
    return 'unauthorized';
  }

  const isRejection = status >= 400 && status < 500 && status !== 408 && status !== 429;

  return isRejection ? 'rejected' : 'server';
}
