import { STATUS_CODES } from 'node:http';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { HttpError } from './http-error.ts';

/** Logs the route pattern only: a URL names the stop or the map area that a student views. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const statusCode = error.statusCode ?? 500;
  const isUnexpected = statusCode >= 500 && !(error instanceof HttpError);
  if (isUnexpected) {
    request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  }
  sendError(reply, statusCode, isUnexpected ? 'The request failed on the server.' : error.message);
}

export function handleNotFound(request: FastifyRequest, reply: FastifyReply): void {
  sendError(reply, 404, `No ${request.method} route matches this path.`);
}

function sendError(reply: FastifyReply, statusCode: number, message: string): void {
  void reply
    .code(statusCode)
    .header('cache-control', 'no-store')
    .send({ statusCode, error: STATUS_CODES[statusCode], message });
}
