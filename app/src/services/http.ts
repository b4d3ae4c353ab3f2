import { API_PATH } from '@ecm/core/common';
import { causeOf, REQUEST_TIMEOUT_MS } from '@ecm/core/connect';
import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import { apiError, errorOfReply, toApiError } from './api-error';
import { authorise, reportFailure, requireCurrent } from './connection';
import { withDeadline } from './deadline';

const client = axios.create({
  // XMLHttpRequest follows every redirect, with the password in its body.
  adapter: 'fetch',
  // Given to fetch itself, since React Native's Request forgets the option.
  fetchOptions: { redirect: 'manual' },
  withCredentials: false,
  allowAbsoluteUrls: false,
  validateStatus: null,
});

export interface CallOptions extends Pick<AxiosRequestConfig, 'params' | 'headers'> {
  signal?: AbortSignal;
  /** For a reply that is not JSON, such as CSV. */
  asText?: boolean;
}

export interface Call extends CallOptions {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  data?: unknown;
}

function failWithoutReply({ message, cause }: AxiosError): never {
  throw apiError(causeOf(`${message} ${String(cause)}`) === 'timed_out' ? 'timeout' : 'offline');
}

/** One call to a server that the caller has confirmed. It rejects with an `ApiError`. */
export async function send<T>(
  { baseUrl, token }: { baseUrl: string; token?: string },
  { signal: cancel, asText, headers, ...call }: Call,
): Promise<T> {
  const { status, data } = await withDeadline(REQUEST_TIMEOUT_MS, cancel, signal =>
    client
      .request({
        ...call,
        baseURL: baseUrl + API_PATH,
        headers: {
          ...headers,
          ...(call.data === undefined && { 'Content-Type': false }),
          ...(token && { Authorization: `Bearer ${token}` }),
        },
        signal,
      })
      .catch(failWithoutReply),
  );
  if (status < 200 || status >= 300) {
    throw errorOfReply(status, data);
  }
  if (typeof data === 'string' && data !== '' && !asText) {
    throw apiError('unexpected_reply');
  }
  return data === '' && !asText ? (null as T) : data;
}

async function sendSignedIn<T>(call: Call): Promise<T> {
  const connection = await authorise();
  try {
    return await send<T>(connection, call);
  } catch (error) {
    reportFailure(connection, toApiError(error));
    throw error;
  } finally {
    requireCurrent(connection);
  }
}

/** The active server's API as the signed-in user. Paths are below `/api/v1`; a call gives the body. */
export const http = {
  get: <T>(url: string, options?: CallOptions): Promise<T> =>
    sendSignedIn({ method: 'GET', url, ...options }),
  post: <T = null>(url: string, data?: unknown, options?: CallOptions): Promise<T> =>
    sendSignedIn({ method: 'POST', url, data, ...options }),
  put: <T = null>(url: string, data?: unknown, options?: CallOptions): Promise<T> =>
    sendSignedIn({ method: 'PUT', url, data, ...options }),
  patch: <T = null>(url: string, data?: unknown, options?: CallOptions): Promise<T> =>
    sendSignedIn({ method: 'PATCH', url, data, ...options }),
  delete: <T = null>(url: string, options?: CallOptions): Promise<T> =>
    sendSignedIn({ method: 'DELETE', url, ...options }),
};
