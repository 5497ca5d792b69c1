import { randomUUID } from 'node:crypto';

import { HttpRefusal } from './fakeServer';

export const LINK = {
  id: 'link-1',
  partnerName: 'Yuki',
  partnerTargetLang: 'en',
  linkedAt: '2026-01-01T00:00:00.000Z',
  coupleStreak: 9,
};

export const WORD = { target: 'おかえり', meaning: 'Welcome home' };

export function buildItem(fields = {}) {
  return {
    id: randomUUID(),
    type: 'note',
    linkId: LINK.id,
    senderName: 'Yuki',
    text: '',
    language: 'ja',
    phrases: [],
    recording: null,
    dueDate: null,
    checkedTarget: null,
    correctCount: null,
    createdAt: '2026-01-02T12:00:00.000Z',
    readAt: null,
    completedAt: null,
    ...fields,
  };
}

/** The fake server's handlers for a linked user. They read and change `inbox` in place. */
export function createPartnerHandlers(inbox = [], pageSize = 30) {
  function findItem(url) {
    const item = inbox.find(({ id }) => url.pathname.includes(id));
    if (!item) throw new HttpRefusal(404, 'not_found');
    return item;
  }
  return {
    'GET /link': () => ({ link: LINK }),
    'PUT /me/push-token': () => null,
    'GET /items': ({ url }) => {
      const items = url.searchParams.get('mailbox') === 'inbox' ? inbox : [];
      const offset = items.findIndex(({ id }) => id === url.searchParams.get('beforeId')) + 1;
      return {
        items: structuredClone(items.slice(offset, offset + pageSize)),
        hasMore: offset + pageSize < items.length,
        unreadCount: items.filter(({ readAt }) => readAt === null).length,
      };
    },
    'GET /items/{id}': ({ url }) => ({ mailbox: 'inbox', item: { ...findItem(url) } }),
    'POST /items': ({ body }) => buildItem(body),
    'POST /items/{id}/read': ({ url }) => void (findItem(url).readAt = new Date().toISOString()),
    'DELETE /items/{id}': ({ url }) => void inbox.splice(inbox.indexOf(findItem(url)), 1),
    'POST /recordings': () => ({ id: 'uploaded-recording', durationMs: 1000 }),
    'GET /recordings/{id}': () => new Uint8Array([7, 8, 9]).buffer,
  };
}
