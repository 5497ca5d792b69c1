import type { Item, ItemPage } from '@/api/generated';

/** Something that the recipient did. It shows at once, and waits here until the server has it. */
export type ItemAction = { id: string; itemId: string; createdAt: string } & ItemChange;
export type ItemChange =
  { kind: 'read' } | { kind: 'remove' } | { kind: 'result'; correctCount: number };

/** The pages that the device has fetched, newest item first and without gaps. */
export interface CachedMailbox extends ItemPage {
  pendingActions: ItemAction[];
}

export const EMPTY_MAILBOX: CachedMailbox = {
  items: [],
  hasMore: false,
  unreadCount: 0,
  pendingActions: [],
};

/** Keeps the cached items that are older than `page`, unless a gap could lie between them. */
export function mergeFirstPage(mailbox: CachedMailbox, page: ItemPage): CachedMailbox {
  const overlapIndex = mailbox.items.findIndex(({ id }) => id === page.items.at(-1)?.id);
  if (!page.hasMore || overlapIndex === -1) {
    return { ...mailbox, ...page };
  }
  const items = [...page.items, ...mailbox.items.slice(overlapIndex + 1)];
  return { ...mailbox, items, unreadCount: page.unreadCount };
}

/** Ignores `page` if the mailbox no longer ends with the item `beforeId` that it follows. */
export function appendPage(
  mailbox: CachedMailbox,
  page: ItemPage,
  beforeId: string,
): CachedMailbox {
  if (mailbox.items.at(-1)?.id !== beforeId) {
    return mailbox;
  }
  return { ...mailbox, items: [...mailbox.items, ...page.items], hasMore: page.hasMore };
}

/** Replaces the item `itemId` if the mailbox holds it. A `replacement` of null removes it. */
export function replaceItem(
  mailbox: CachedMailbox,
  itemId: string,
  replacement: Item | null,
): CachedMailbox {
  const current = mailbox.items.find(({ id }) => id === itemId);
  if (!current) {
    return mailbox;
  }
  const hasLeftUnread = current.readAt === null && replacement?.readAt !== null;
  return {
    ...mailbox,
    items: mailbox.items.flatMap((item) => (item === current ? (replacement ?? []) : item)),
    unreadCount: Math.max(0, mailbox.unreadCount - Number(hasLeftUnread)),
  };
}

function applyToItem(item: Item, action: ItemAction): Item | null {
  const readAt = item.readAt ?? action.createdAt;
  switch (action.kind) {
    case 'read':
      return { ...item, readAt };
    case 'remove':
      return null;
    case 'result':
      return {
        ...item,
        readAt,
        completedAt: item.completedAt ?? action.createdAt,
        correctCount: Math.max(action.correctCount, item.correctCount ?? 0),
      };
  }
}

function applyAction(mailbox: CachedMailbox, action: ItemAction): CachedMailbox {
  const item = mailbox.items.find(({ id }) => id === action.itemId);
  return item ? replaceItem(mailbox, item.id, applyToItem(item, action)) : mailbox;
}

/** The mailbox as the user should see it. */
export function applyPendingActions(mailbox: CachedMailbox): ItemPage {
  return mailbox.pendingActions.reduce(applyAction, mailbox);
}

export function confirmAction(mailbox: CachedMailbox, action: ItemAction): CachedMailbox {
  const pendingActions = mailbox.pendingActions.filter(({ id }) => id !== action.id);
  return applyAction({ ...mailbox, pendingActions }, action);
}
