import { Type } from 'typebox';

export const ErrorResponseSchema = Type.Object({
  statusCode: Type.Integer(),
  error: Type.String(),
  message: Type.String(),
});

export const ERROR_RESPONSES = { '4xx': ErrorResponseSchema, 503: ErrorResponseSchema };

/** Thrown by a route handler. The client receives `statusCode` and `message`. */
export class HttpError extends Error {
  readonly statusCode: number;

  constructor(statusCode: number, message: string) {
    super(message);
    this.statusCode = statusCode;
  }
}
