import { AxiosError, create } from 'axios';

import { AppError } from '../domain/errors';

/**
 * The response body of an endpoint, from the generated schema.
 *
 * @template {keyof import('./schema').paths} Path
 * @template {'get' | 'post' | 'put' | 'patch' | 'delete'} Method
 * @typedef {Promise<import('./schema').paths[Path][Method]['responses'][200]['content']['application/json']>} Result
 */

const REQUEST_TIMEOUT_MS = 15_000;

function convertError({ response, code, message }) {
  if (!response)
    return new AppError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'network', message);
  return new AppError(
    response.data?.code ?? 'unknown',
    response.data?.message ?? message,
    response.status,
  );
}

/** Creates the axios instance that every endpoint function takes. It rejects with AppError. */
export function createHttpClient({ apiUrl, httpAdapter }, { token, onUnauthorized } = {}) {
  const client = create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.interceptors.response.use(undefined, (axiosError) => {
    const error = convertError(axiosError);
    if (error.code === 'unauthorized') onUnauthorized?.();
    throw error;
  });
  return client;
}

export function readBody(response) {
  return response.data;
}
