import type { FastifyBaseLogger, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { MatrixError } from '@/protocol/MatrixError';

export function toMatrixError(
  log: FastifyBaseLogger,
  error: Error & { statusCode?: number },
  route: string | undefined,
): MatrixError {
  if (error instanceof MatrixError) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) return new MatrixError(413, 'M_TOO_LARGE', 'The request is too large.');
  if (status < 500) return new MatrixError(status, 'M_UNKNOWN', 'The request is malformed.');
  // Only the stack and the route's pattern: an address or an error's fields may hold secrets.
  log.error({ route, stack: error.stack }, 'A request failed');
  return new MatrixError(500, 'M_UNKNOWN', 'The server failed to handle this request.');
}

export function sendError(
  thrown: FastifyError | MatrixError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const error = toMatrixError(request.log, thrown, request.routeOptions.url);
  const wait = error.extra.retry_after_ms;
  if (typeof wait === 'number') reply.header('retry-after', Math.ceil(wait / 1000));
  reply.code(error.status).type('application/json').send(JSON.stringify(error));
}

export function refuseUnknownRoute({ server, url }: FastifyRequest): never {
  const isKnown = ['GET', 'POST', 'PUT', 'DELETE'].some((method) =>
    server.findRoute({ method, url }),
  );
  throw isKnown
    ? new MatrixError(405, 'M_UNRECOGNIZED', 'This route does not take that method.')
    : new MatrixError(404, 'M_UNRECOGNIZED', 'This server has no such route.');
}
