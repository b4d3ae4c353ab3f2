import { STATUS_CODES } from 'node:http';
import { MAX_JSON_BYTES } from '@ecm/core/common';
import { Problem, type ProblemBody } from '@ecm/core/problems';
import type { FastifyReply, FastifyRequest } from 'fastify';

const DISK_FULL = /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/;

/** Socket errors, SQLite's busy and I/O codes, and PostgreSQL's connection and shutdown classes. */
const AWAY_CODE =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|SQLITE_(BUSY|IOERR)\w*|08\w{3}|57\w{3}|53300)$/;

/** node-postgres gives these no code. */
const AWAY_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client has encountered a connection error)/;

export function toProblem(error: unknown): Problem {
  if (error instanceof Problem) {
    return error;
  }
  const { code, message, statusCode } = error as NodeJS.ErrnoException & { statusCode?: number };
  if (DISK_FULL.test(code ?? '')) {
    return new Problem('storage_full');
  }
  if (AWAY_CODE.test(code ?? '') || AWAY_MESSAGE.test(message)) {
    return new Problem('unavailable');
  }
  if (statusCode === 413) {
    return new Problem('body_too_large', { max: MAX_JSON_BYTES });
  }
  if (statusCode === 415) {
    return new Problem('unsupported_media');
  }
  return new Problem(statusCode && statusCode < 500 ? 'bad_request' : 'internal');
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, params, fields } = toProblem(error);
  if (status >= 500) {
    // The route's pattern stands in for the URL, and no body or header is logged.
    request.log.error({ err: error, route: `${request.method} ${request.routeOptions.url}` });
  }
  if (code === 'unauthorized') {
    reply.header('www-authenticate', 'Bearer');
  }
  if (code === 'too_many_attempts') {
    reply.header('retry-after', Number(params?.minutes) * 60);
  }
  const body: ProblemBody = {
    type: 'about:blank',
    title: STATUS_CODES[status] ?? 'Error',
    status,
    code,
    detail: message,
    params,
    fields,
  };
  reply.removeHeader('content-disposition');
  reply.code(status).header('cache-control', 'no-store').type('application/problem+json');
  reply.send(body);
}
