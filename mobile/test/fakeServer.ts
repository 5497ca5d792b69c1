import axios, { AxiosError } from 'axios';

export const FREE_ENTITLEMENT = {
  tier: 'free',
  source: 'own',
  expiresAt: null,
  limits: {
    journeys: 1,
    coachQuestionsPerDay: 10,
    phrasesPerJourney: 100,
    practiceModes: ['flashcards', 'match', 'typing', 'daily'],
    voiceSecondsPerDay: 0,
    partnerItemTypes: ['encouragement', 'note'],
    hasRecordings: false,
    hasPhraseChecks: false,
  },
};

export const PREMIUM_ENTITLEMENT = {
  tier: 'premium',
  source: 'own',
  expiresAt: '2099-01-01T00:00:00.000Z',
  limits: {
    journeys: 5,
    coachQuestionsPerDay: 200,
    phrasesPerJourney: null,
    practiceModes: [
      ...FREE_ENTITLEMENT.limits.practiceModes,
      'speed',
      'puzzle',
      'voice',
      'challenge',
    ],
    voiceSecondsPerDay: 1800,
    partnerItemTypes: ['encouragement', 'note', 'word', 'challenge'],
    hasRecordings: true,
    hasPhraseChecks: true,
  },
};

const NO_CHANGES = {
  journeys: [],
  phrases: [],
  deletedPhraseIds: [],
  sessions: [],
  lessonProgress: [],
};

/** Throw it from a handler to answer with the server's error format. */
export class HttpRefusal {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly extraFields = {},
  ) {}
}

function matchesRoute(route: string, request: string) {
  return new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`).test(request);
}

/**
 * Answers every axios request of the app from `handlers`, keyed like `GET /items/{itemId}`.
 * A request without a handler fails as unreachable. The real server is tested end to end.
 */
export function installFakeServer({ user, entitlement }) {
  const server = {
    user,
    entitlement,
    isReachable: true,
    requests: [],
    handlers: {
      'POST /auth/session': () => ({ token: 'test-token', user: server.user }),
      'GET /me': () => server.user,
      'PATCH /me': ({ body }) => (server.user = { ...server.user, ...body }),
      'GET /link': () => ({}),
      'GET /items': () => ({ items: [], hasMore: false, unreadCount: 0 }),
      'POST /sync': ({ body }) => ({
        results: body.operations.map(({ operationId }) => ({
          operationId,
          status: 'applied',
          code: null,
        })),
        changes: NO_CHANGES,
        cursor: body.cursor,
        hasMore: false,
        entitlement: server.entitlement,
      }),
    },
    /** The bodies of the requests that `route` has received. */
    listBodies: (route: string) =>
      server.requests.filter(({ line }) => matchesRoute(route, line)).map(({ body }) => body),
  };

  axios.defaults.adapter = async (config) => {
    const url = new URL(config.url);
    const line = `${config.method.toUpperCase()} ${url.pathname}`;
    const route = Object.keys(server.handlers).find((key) => matchesRoute(key, line));
    if (!route || !server.isReachable) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    server.requests.push({ line, body });
    const response = { status: 200, statusText: '', headers: {}, config };
    try {
      return { ...response, data: await server.handlers[route]({ body, url }) };
    } catch (error) {
      if (!(error instanceof HttpRefusal)) throw error;
      const json = { code: error.code, message: error.code, ...error.extraFields };
      // axios does not parse the error body of a request for bytes.
      const data =
        config.responseType === 'arraybuffer'
          ? new TextEncoder().encode(JSON.stringify(json)).buffer
          : json;
      const refusal = { ...response, status: error.status, data };
      throw new AxiosError(error.code, AxiosError.ERR_BAD_REQUEST, config, null, refusal);
    }
  };
  return server;
}
