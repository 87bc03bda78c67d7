import { SourceError } from '@/api/fuelSource';
import { opinetAreaCode } from '@/api/opinet/areaCodes';

import { numbered } from './builders';

const FUELS = { B027: 'GASOLINE', D047: 'DIESEL', B034: 'PREMIUM' };

/**
 * An Opinet client whose calls wait until the test answers them, in any order. A station's name
 * holds the number of the call that brought it, so every price can be traced to its call.
 */
export function heldOpinet() {
  const calls = [];
  // One station's three fuels never cost the same, so a price also tells its fuel.
  const priceOf = (serial, id, product) =>
    1500 +
    ((serial * 7 + Number(id.slice(-2)) * 13) % 40) * 3 +
    Object.keys(FUELS).indexOf(product);

  function rowsFor({ serial, params: { id, area = '00', prodcd } }) {
    const place = (UNI_ID) => ({
      UNI_ID,
      OS_NM: String(serial),
      NEW_ADR: '전남광주 광산구',
      GIS_X_COOR: 314_871,
      GIS_Y_COOR: 544_012,
    });
    const price = (each, PRODCD) => ({ PRODCD, PRICE: priceOf(serial, each, PRODCD) });
    return id
      ? [{ ...place(id), OIL_PRICE: Object.keys(FUELS).map((product) => price(id, product)) }]
      : numbered(11, `${area}-`).map((each) => ({ ...place(each), ...price(each, prodcd) }));
  }

  const opinet = {
    /** A cancelled call stays here, as when its reply was already on the way. */
    open: [],
    /** While set, every reply is an empty list. */
    isSpent: false,

    call: (_, params, signal) =>
      new Promise((resolve, reject) => {
        if (signal?.aborted) return reject(new SourceError('unreachable'));
        const call = { serial: calls.length, askedAt: Date.now(), params, signal, resolve, reject };
        calls.push(call);
        opinet.open.push(call);
      }),

    /** Answers one open call with 'rows' or a kind of failure. False if none is open. */
    reply(index, how) {
      const [call] = opinet.open.splice(index % opinet.open.length, 1);
      if (!call) return false;
      if (opinet.isSpent) call.resolve([]);
      else if (how === 'rows') call.resolve(rowsFor(call));
      else call.reject(new SourceError(how));
      return true;
    },

    /** The call that gave this price, and the fuel that it gave it for, if any. */
    sourceOf({ id, name }, priceKrw) {
      const { serial, askedAt } = calls[Number(name)];
      const product = Object.keys(FUELS).find((each) => priceOf(serial, id, each) === priceKrw);
      const [area] = id.split('-');
      const isIn = (code) =>
        code === '07' ? /^20\d\d$/.test(area) : opinetAreaCode(code) === area;
      return { askedAt, fuel: FUELS[product], isIn };
    },
  };
  return opinet;
}
