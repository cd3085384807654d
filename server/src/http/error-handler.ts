import type { ErrorBody } from '@nature-guide/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { errorCode, isMissingReference, isOutage } from '../db/errors';
import { ApiError, unavailable } from './errors';

const UNREADABLE = {
  code: 'invalid_request',
  message: 'That reached us garbled. Please try again.',
};

// Fastify's own messages are for developers, and some quote the request.
const REFUSALS: Record<number, ErrorBody> = {
  403: { code: 'forbidden', message: 'Sorry, that is off limits.' },
  404: { code: 'not_found', message: 'There is nothing at this address. Check the link.' },
  413: { code: 'too_large', message: 'That is too large for us to take in one go.' },
  415: { code: 'unsupported_type', message: 'The request must be sent as JSON.' },
};

export function refusal(status: number): ApiError {
  const { code, message } = REFUSALS[status] ?? UNREADABLE;
  return new ApiError(status, code, message);
}

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (isOutage(error)) return unavailable();
  if (isMissingReference(error)) {
    return new ApiError(
      409,
      'conflict',
      'Part of this was deleted a moment ago. Take another look, and try again.',
    );
  }
  const { statusCode = 500 } = error;
  if (statusCode >= 400 && statusCode < 500) return refusal(statusCode);
  return new ApiError(500, 'server_error', 'Something went wrong at our end. Please try again.');
}

export function handleError(error: Error, request: FastifyRequest, reply: FastifyReply): void {
  // The client has left: nothing has failed, and there is nobody to answer.
  if (errorCode(error) === 'ERR_STREAM_PREMATURE_CLOSE' && request.socket.destroyed) return;
  const { status, code, message, details } = toApiError(error as FastifyError);
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  if (details.retryAt) {
    const seconds = Math.ceil((Date.parse(details.retryAt) - Date.now()) / 1000);
    reply.header('retry-after', Math.max(1, seconds));
  }
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  reply
    .code(status)
    .header('cache-control', 'no-store')
    .type('application/json')
    .send({ code, message, ...details } satisfies ErrorBody);
}
