import { listKey, type PriceBook } from './priceBook';
import { newestQuote, rowQuote, type Caution } from './quote';
import { RANKING_LENGTH, type ListQuery, type ListRow, type SavedList } from './savedList';

export type RankedStation = ListRow & {
  rank: number;
  isLowest: boolean;
  caution: Caution | null;
  /** The price in a newer reply, if the caution is that it has changed. */
  newPriceKrw: number | null;
};

/** The stations beyond tenth place that share its price. */
export type Tie = {
  items: readonly RankedStation[];
  priceKrw: number;
  /** The tie runs to the end of the reply, so there may be more. */
  isOpenEnded: boolean;
};

export type TopTen = ListQuery & { key: string; items: readonly RankedStation[]; tie: Tie | null };

/** The list's own order and prices. Other replies only add cautions. */
export function rankList(book: PriceBook, list: SavedList, now: number): TopTen {
  const { areaCode, fuel, rows, cutoffKrw } = list;
  const priceKrw = rows[RANKING_LENGTH - 1]?.priceKrw ?? Infinity;
  const items = rows
    .filter((row) => row.priceKrw <= priceKrw)
    .map((row, index): RankedStation => {
      const quote = rowQuote(book, { list, row }, now);
      return {
        ...row,
        rank: index + 1,
        isLowest: row.priceKrw === rows[0]?.priceKrw,
        isUnusual: quote.isUnusual,
        caution: quote.caution,
        newPriceKrw: quote.caution === 'changed' ? newestQuote(book, quote, now).priceKrw : null,
      };
    });
  const tied = items.splice(RANKING_LENGTH);
  const tie = { items: tied, priceKrw, isOpenEnded: priceKrw === cutoffKrw };
  return { key: listKey(list), areaCode, fuel, items, tie: tied.length > 0 ? tie : null };
}

/** The price to advertise for an area: its lowest that is not in doubt. */
export function lowestTrustedPrice(book: PriceBook, list: SavedList, now: number): number | null {
  return list.rows.find((row) => !rowQuote(book, { list, row }, now).caution)?.priceKrw ?? null;
}
