import { SourceError } from '@/api/fuelSource';
import { opinetAreaCode } from '@/api/opinet/areaCodes';
import { PRODUCT_CODES } from '@/api/opinet/productCodes';
import { districtsOf } from '@/model/areas/areas';
import { FUEL_TYPES } from '@/model/fuel';

import { numbered } from './builders';

const DISTRICTS = ['01', '10', '16', '07'].flatMap((region) => districtsOf(region));
/** Guro has more than a reply holds. Other districts of Seoul and Busan have none. */
const STATION_COUNTS = { '0116': 23, '0113': 4, '1009': 11 };

function inventStations() {
  return DISTRICTS.flatMap(({ code, name }) => {
    const area = opinetAreaCode(code);
    const count = STATION_COUNTS[code] ?? (area.startsWith('20') ? 4 : 0);
    return numbered(count, `${code}-`).map((id, index) => {
      const priceKrw = 1800 + ((index * 13 + Number(code) * 7) % 40) * 3;
      return { id, area, address: `전남광주 ${name}`, priceKrw };
    });
  });
}

/**
 * An Opinet client whose calls wait until the test answers them, in any order. A reply holds the
 * prices of the moment at which it was asked for.
 */
export function deferredOpinet() {
  const stations = inventStations();
  /** At most one in a district, so that every list has a sound median. */
  const typos = new Map();
  /** The requests that have had their one empty reply. */
  const blanked = new Set();

  /** By station: the price that the lists still give, while they lag behind the details. */
  let listed = null;

  function quote(station, fuel, won = station.priceKrw) {
    const typo = typos.get(station.area);
    const isValid = typo?.station !== station || typo.fuel !== fuel;
    const priceKrw = isValid ? won + FUEL_TYPES.indexOf(fuel) : typo.priceKrw;
    return priceKrw === null ? [] : { station, fuel, priceKrw, isValid };
  }

  function quotesFor({ id, area = '', prodcd, cnt }) {
    if (id) return FUEL_TYPES.flatMap((fuel) => quote(opinet.station(id), fuel));
    const fuel = FUEL_TYPES.find((each) => PRODUCT_CODES[each] === prodcd);
    return stations
      .filter((station) => station.area.startsWith(area))
      .flatMap((station) => quote(station, fuel, listed?.get(station)))
      .sort((a, b) => a.priceKrw - b.priceKrw)
      .slice(0, cnt);
  }

  function rowsFor({ params, quotes }) {
    const place = ({ station: { id, address } }) => ({
      UNI_ID: id,
      NEW_ADR: address,
      GIS_X_COOR: 314_871,
      GIS_Y_COOR: 544_012,
    });
    const price = ({ fuel, priceKrw }) => ({ PRODCD: PRODUCT_CODES[fuel], PRICE: priceKrw });
    return params.id
      ? [{ ...place(quotes[0]), OIL_PRICE: quotes.map(price) }]
      : quotes.map((each) => ({ ...place(each), ...price(each) }));
  }

  const opinet = {
    stations,
    station: (id) => stations.find((each) => each.id === id),
    /** A cancelled call stays here, as when its reply was already on the way. */
    open: [],
    isQuotaSpent: false,

    setListsLagging(isLagging) {
      listed = isLagging ? new Map(stations.map((each) => [each, each.priceKrw])) : null;
    },

    /** Null leaves the fuel out. */
    typo: (station, fuel, priceKrw) => typos.set(station.area, { station, fuel, priceKrw }),

    call: (_, params, signal) =>
      new Promise((resolve, reject) => {
        if (signal.aborted) return reject(new SourceError('unreachable'));
        const quotes = quotesFor(params);
        opinet.open.push({ askedAt: Date.now(), params, quotes, signal, resolve, reject });
      }),

    /** Answers one open call with 'rows', 'blank' or a kind of error. Returns it if it got rows. */
    reply(index, how) {
      const [call] = opinet.open.splice(index % opinet.open.length, 1);
      if (!call) return null;
      const request = JSON.stringify(call.params);
      const isBlank = how === 'blank' && !blanked.has(request);
      if (isBlank) blanked.add(request);

      if (opinet.isQuotaSpent || isBlank) call.resolve([]);
      else if (how !== 'rows' && how !== 'blank') call.reject(new SourceError(how));
      else return (call.resolve(rowsFor(call)), call);
      return null;
    },

    /**
     * The app rightly believes two empty replies that a good control call follows. So the quota
     * comes back only while no call is open.
     */
    setQuotaSpent(isSpent) {
      if (opinet.open.length === 0) blanked.clear();
      if (isSpent || opinet.open.length === 0) opinet.isQuotaSpent = isSpent;
    },
  };
  return opinet;
}
