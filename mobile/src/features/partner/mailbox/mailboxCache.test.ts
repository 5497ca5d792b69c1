import { buildItem } from '@test/partnerFixtures';

import {
  appendPage,
  applyPendingActions,
  confirmAction,
  EMPTY_MAILBOX,
  mergeFirstPage,
} from './mailboxCache';

const buildPage = (ids, fields = {}) => ({
  items: [...ids].map((id) => buildItem({ id })),
  hasMore: true,
  unreadCount: ids.length,
  ...fields,
});
const buildMailbox = (ids, fields) => ({ ...EMPTY_MAILBOX, ...buildPage(ids, fields) });
const buildAction = (fields) => ({ id: 'action', itemId: 'a', createdAt: 'now', ...fields });
const joinIds = ({ items }) => items.map(({ id }) => id).join('');

describe('mergeFirstPage', () => {
  test('keeps the older items when the page overlaps the cache', () => {
    expect(joinIds(mergeFirstPage(buildMailbox('cba'), buildPage('dc')))).toBe('dcba');
  });

  test('drops the older items when a gap could precede them', () => {
    expect(joinIds(mergeFirstPage(buildMailbox('ba'), buildPage('ed')))).toBe('ed');
  });

  test('drops the items that a complete page lacks', () => {
    const page = buildPage('c', { hasMore: false });

    expect(joinIds(mergeFirstPage(buildMailbox('cba'), page))).toBe('c');
  });
});

test('appendPage ignores a page that was already appended', () => {
  const mailbox = appendPage(buildMailbox('dc'), buildPage('ba'), 'c');

  expect(joinIds(appendPage(mailbox, buildPage('ba'), 'c'))).toBe('dcba');
});

describe('applyPendingActions', () => {
  test('counts an item that was read and then removed once', () => {
    const pendingActions = [buildAction({ kind: 'read' }), buildAction({ kind: 'remove' })];

    const view = applyPendingActions(buildMailbox('ba', { pendingActions }));

    expect([joinIds(view), view.unreadCount]).toEqual(['b', 1]);
  });

  test('shows the best result of a challenge', () => {
    const pendingActions = [3, 1].map((correctCount) =>
      buildAction({ kind: 'result', correctCount }),
    );

    expect(applyPendingActions(buildMailbox('a', { pendingActions })).items[0].correctCount).toBe(
      3,
    );
  });
});

test('confirmAction keeps the effect of the action that it dequeues', () => {
  const action = buildAction({ kind: 'read' });

  expect(confirmAction(buildMailbox('a', { pendingActions: [action] }), action)).toMatchObject({
    items: [{ readAt: 'now' }],
    unreadCount: 0,
    pendingActions: [],
  });
});
