/** The valid prices that the source has sent, kept apart from the app's own price book. */
export class ReceivedPrices {
  /** By station and fuel: each price, with the time at which it was asked for. */
  all = new Map();
  /** By station, then fuel: the time of the newest that the app must still know. */
  newest = new Map();
  /** Once the clock is put back, the order of times says nothing. */
  isOrderKnown = true;

  add({ quotes, askedAt, params, signal }) {
    // The app ignores a control call's rows, and may ignore a cancelled or a shared list's.
    const mustBeKept = !signal.aborted && params.cnt !== 1 && params.area !== '20';
    for (const { station, fuel, priceKrw, isValid } of quotes) {
      if (!isValid) continue;
      const key = `${station.id} ${fuel}`;
      this.all.set(key, (this.all.get(key) ?? new Set()).add(`${priceKrw} ${askedAt}`));
      const times = this.newest.get(station.id) ?? {};
      if (mustBeKept) times[fuel] = Math.max(times[fuel] ?? 0, askedAt);
      this.newest.set(station.id, times);
    }
  }

  /** A station that nothing shows any more may be forgotten. */
  keepOnly(stations) {
    for (const id of this.newest.keys()) if (!stations.has(id)) this.newest.delete(id);
  }

  /** What is wrong with a price that the app holds, if anything. */
  problemWith(id, fuel, quote) {
    const newest = this.newest.get(id)?.[fuel];
    if (!quote) return newest === undefined ? null : 'lost';
    const askedAt = Date.parse(quote.fetchedAt);
    const wasReceived = this.all.get(`${id} ${fuel}`)?.has(`${quote.priceKrw} ${askedAt}`);
    if (!wasReceived) return 'not a valid price of that time';
    return this.isOrderKnown && askedAt < newest ? 'not the newest' : null;
  }
}
