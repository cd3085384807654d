import type { ErrorBody } from '@nature-guide/contract';

/** A refusal. Its message is fit to show to a person. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Omit<ErrorBody, 'code' | 'message'> = {},
  ) {
    super(message);
  }
}

export const signedOut = (): ApiError => new ApiError(401, 'signed_out', 'Please sign in first.');

export const forbidden = (message: string): ApiError => new ApiError(403, 'forbidden', message);

/** `subject` is a noun, such as "post". */
export const notFound = (subject: string): ApiError =>
  new ApiError(404, 'not_found', `This ${subject} is no longer available.`);

export const tooOften = (code: string, message: string, liftsAt: number): ApiError =>
  new ApiError(429, code, message, { retryAt: new Date(liftsAt).toISOString() });

export const unavailable = (): ApiError =>
  new ApiError(503, 'unavailable', 'We cannot get to that just now. Try again in a moment.');
