import { AxiosError } from 'axios';

import {
  ACADEMY,
  ACCOUNT,
  buildMatches,
  CATALOGUE,
  FREE_TIER,
  INFORMATICS,
  MEDICINE,
} from './records';

const ETAG = '"catalogue-1"';

/** Returns a route handler that answers with an error response. */
export function rejectWith(status, code) {
  return () => {
    throw Object.assign(new AxiosError(code), {
      response: { status, data: { code, message: code } },
    });
  };
}

export function dropConnection() {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** An axios adapter. `routes` maps "METHOD /path" to a response body, or to a function of the request body. */
export function createFakeHttpServer(accountOverrides, routeOverrides) {
  let account = { ...ACCOUNT, ...accountOverrides };
  const requests = [];
  const routes = {
    'GET /me': () => account,
    'POST /me/activity': () => account,
    'PATCH /me': (changes) => (account = { ...account, ...changes }),
    'GET /catalogue': CATALOGUE,
    'GET /matches': buildMatches([INFORMATICS, ACADEMY, MEDICINE]),
    'GET /questionnaire': {
      items: [
        { id: 1, text: 'First item' },
        { id: 2, text: 'Second item' },
      ],
      answers: {},
    },
    'GET /entitlements': FREE_TIER,
    'GET /deadlines': { items: [] },
    'GET /reminders': { items: [] },
    'GET /bookings': { items: [], callCredit: 0 },
    'GET /grades': { examField: null, grades: {} },
    'GET /shortlist': { programmeIds: [] },
    'GET /advisor/messages': { items: [], quotaLeft: 10, isAvailable: true },
    ...routeOverrides,
  };

  async function handleRequest({ method, url, data, headers }) {
    const route = `${method.toUpperCase()} ${url}`;
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    requests.push({ route, body, headers });
    const handler = route in routes ? routes[route] : dropConnection;
    const responseBody = typeof handler === 'function' ? await handler(body) : handler;
    if (headers['If-None-Match'] === ETAG) return { status: 304, headers: {} };
    return { status: 200, data: responseBody, headers: { etag: ETAG } };
  }

  const listBodies = (route) =>
    requests.filter((request) => request.route === route).map(({ body }) => body);
  return { routes, requests, handleRequest, listBodies };
}
