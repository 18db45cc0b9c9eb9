/** @import { Result } from './client' */

const NOT_MODIFIED = 304;

/**
 * Returns `cached` itself if the server's catalogue still has its ETag.
 *
 * @returns {Promise<{etag: string, body: Awaited<Result<'/catalogue', 'get'>>}>}
 */
export async function getCatalogue(http, cached) {
  const response = await http.get('/catalogue', {
    headers: { 'If-None-Match': cached?.etag },
    validateStatus: (status) => status === 200 || status === NOT_MODIFIED,
  });
  return response.status === NOT_MODIFIED
    ? cached
    : { etag: response.headers.etag, body: response.data };
}
