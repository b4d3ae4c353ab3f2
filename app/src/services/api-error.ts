import {
  isProblemCode,
  Problem,
  problemSchema,
  type ProblemCode,
  type ProblemParams,
} from '@ecm/core/problems';
import { isProxyFailure, isRedirect } from '@ecm/core/connect';

export interface Cause {
  code: ProblemCode;
  params?: ProblemParams;
}

/** Every failure of a call, as plain data. `status` is 0 where the server did not refuse. */
export interface ApiError extends Cause {
  status: number;
  fields?: Record<string, Cause>;
}

export const apiError = (code: ProblemCode, params?: ProblemParams): ApiError =>
  params ? { code, params, status: 0 } : { code, status: 0 };

export const isApiError = (value: unknown): value is ApiError =>
  typeof value === 'object' && value !== null && 'code' in value && 'status' in value;

/** Whatever was thrown, as an error that a screen can show. */
export function toApiError(thrown: unknown): ApiError {
  if (thrown instanceof Problem) {
    const { code, params, fields, status } = thrown;
    return { code, params, fields, status };
  }
  return isApiError(thrown) && !(thrown instanceof Error) ? thrown : apiError('app_fault');
}

/** The item is gone or closed to this user, so no copy of it may be shown. */
export const isWithdrawn = ({ status }: ApiError): boolean => status === 403 || status === 404;

/** A newer server may send a code that this app has no text for. */
const knownCode = (code: string, otherwise: ProblemCode): ProblemCode =>
  isProblemCode(code) ? code : otherwise;

/** The error for a reply that is not a success. `body` is parsed JSON, or text from a proxy. */
export function errorOfReply(status: number, body: unknown): ApiError {
  const { data: problem } = problemSchema.safeParse(body);
  if (!problem) {
    if (isProxyFailure(status)) {
      return apiError('offline');
    }
    // A browser reports a redirect that it may not follow as status 0.
    return apiError(status === 0 || isRedirect(status) ? 'redirect' : 'unexpected_reply');
  }
  const fields = Object.entries(problem.fields ?? {}).map(([key, { code, params }]) => [
    key,
    { code: knownCode(code, 'invalid'), params },
  ]);
  return {
    code: knownCode(problem.code, 'unexpected_reply'),
    params: problem.params,
    fields: problem.fields && Object.fromEntries(fields),
    status,
  };
}

/** Whether a save was refused because someone else had saved first. */
export const isConflict = (error: unknown): boolean => toApiError(error).code === 'stale_version';
