import { addList, EMPTY_BOOK } from '@/model/priceBook';
import { rankList } from '@/model/ranking';

export const GURO_GASOLINE = { areaCode: '0116', fuel: 'GASOLINE' };

/** The top ten that an empty price book makes of one reply. */
export function topTenOf(reply) {
  const now = Date.parse(reply.fetchedAt);
  return rankList(addList(EMPTY_BOOK, GURO_GASOLINE, reply, now), '0116|GASOLINE', now);
}

export const rankReply = (reply) => topTenOf(reply).items;
