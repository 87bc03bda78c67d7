import { addDetail, addList, EMPTY_BOOK, listKey } from '@/model/priceBook';
import { rankList } from '@/model/ranking';
import { judgeDetail } from '@/model/savedDetail';
import { judgeList } from '@/model/savedList';

export const GURO_GASOLINE = { areaCode: '0116', fuel: 'GASOLINE' };

/** The price book after these replies. A list is Guro's gasoline, unless it names another. */
export const bookOf = (...replies) =>
  replies.reduce(
    (book, reply) =>
      reply.rows
        ? addList(book, judgeList({ ...GURO_GASOLINE, ...reply }, reply))
        : addDetail(
            book,
            reply.stationId ? reply : judgeDetail(reply),
            Date.parse(reply.fetchedAt),
          ),
    EMPTY_BOOK,
  );

export const listIn = (book, query = {}) => book.lists.get(listKey({ ...GURO_GASOLINE, ...query }));

/** The top ten that an empty price book makes of one reply. */
export function topTenOf(reply) {
  const book = bookOf(reply);
  return rankList(book, listIn(book), Date.parse(reply.fetchedAt));
}

export const rankReply = (reply) => topTenOf(reply).items;
