import { opinetAreaCode } from '@/api/opinet/areaCodes';
import { PRODUCT_CODES } from '@/api/opinet/productCodes';
import { districtsOf } from '@/model/areas/areas';

const line = ({ station, priceKrw }) => `${priceKrw} ${station.id}`;
const isMerged = (code) => opinetAreaCode(code) === '20';

/** What the source has sent, kept apart from the app's own price book. */
export class ReceivedReplies {
  /** Each with its valid prices alone. */
  all = [];
  /** By question: the newest reply, which the app must still know. */
  known = new Map();
  /** Once the clock is put back, the order of times says nothing. */
  isOrderKnown = true;

  add({ quotes, askedAt, params, signal }) {
    if (params.cnt === 1) return;
    const reply = { ...params, askedAt, quotes: quotes.filter(({ isValid }) => isValid) };
    this.all.push(reply);
    // The app may ignore a cancelled list, and the one that two regions share.
    if (signal.aborted || params.area === '20') return;
    const question = JSON.stringify(params);
    if (!(this.known.get(question)?.askedAt > askedAt)) this.known.set(question, reply);
  }

  pricesIn(replies, id, fuel) {
    return replies.flatMap(({ askedAt, quotes }) =>
      quotes
        .filter((each) => each.station.id === id && each.fuel === fuel)
        .map(({ priceKrw }) => ({ priceKrw, askedAt })),
    );
  }

  /** The newest prices known to be later than that time. Two replies can share an instant. */
  newerThan(fetchedAt, id, fuel) {
    const prices = this.isOrderKnown ? this.pricesIn([...this.known.values()], id, fuel) : [];
    const latest = Math.max(...prices.map(({ askedAt }) => askedAt));
    if (latest <= Date.parse(fetchedAt)) return [];
    return prices.filter(({ askedAt }) => askedAt === latest).map(({ priceKrw }) => priceKrw);
  }

  /** A merged list dates its rows by its oldest part, so their time may be too early. */
  wasSent({ station: { id }, fuel, priceKrw, fetchedAt }) {
    const at = Date.parse(fetchedAt);
    return this.pricesIn(this.all, id, fuel).some(
      (each) =>
        each.priceKrw === priceKrw &&
        (isMerged(id.slice(0, 2)) ? each.askedAt >= at : each.askedAt === at),
    );
  }

  /** Whether the ten are the ranking of one reply of that time, or of one merge. */
  isOneRanking({ areaCode, fuel, items }, fetchedAt) {
    const at = Date.parse(fetchedAt);
    const shown = items.map(line);
    const tenth = shown[9] ?? '9999';
    const repliesFor = (code) =>
      this.all.filter(
        ({ area, prodcd }) => area === opinetAreaCode(code) && prodcd === PRODUCT_CODES[fuel],
      );
    const agrees = (code, { quotes }) => {
      const within = (text) => text.includes(` ${code}`) && text <= tenth;
      return quotes.map(line).filter(within).sort().join() === shown.filter(within).join();
    };
    const isOneReply = repliesFor(areaCode).some(
      (each) => each.askedAt === at && agrees(areaCode, each),
    );
    if (isOneReply || !isMerged(areaCode)) return isOneReply;

    const parts = districtsOf(areaCode).map(({ code }) =>
      repliesFor(code).filter((each) => each.askedAt >= at && agrees(code, each)),
    );
    return (
      shown.join() === [...shown].sort().join() &&
      parts.every((replies) => replies.length > 0) &&
      parts.flat().some(({ askedAt }) => askedAt === at)
    );
  }
}
