// Serves raw Opinet rows through the real reader, for cases that the fake source cannot express.
import { createOpinetSource } from '@/api/opinet/opinetSource';

import { serveFrom } from './app';
import { gridPoint } from './inventedStations';

function stationFields(station) {
  const { x, y } = gridPoint(station);
  return {
    UNI_ID: station.id,
    OS_NM: station.name,
    NEW_ADR: station.roadAddress,
    VAN_ADR: station.lotAddress,
    GIS_X_COOR: x,
    GIS_Y_COOR: y,
  };
}

export const listRow = (station, fields = {}) => ({
  ...stationFields(station),
  POLL_DIV_CD: 'SOL',
  PRICE: station.prices.GASOLINE,
  ...fields,
});

/** Reported at 09:30, Korean time, on the day of the launch. */
export const reported = (PRODCD, PRICE, fields = {}) => ({
  PRODCD,
  PRICE,
  TRADE_DT: '20270105',
  TRADE_TM: '093000',
  ...fields,
});

export function serveRows(rows, detailRows = []) {
  serveFrom(createOpinetSource(async (endpoint) => (endpoint === 'lowTop10' ? rows : detailRows)));
}

/** A list of one, whose detail holds `fields`. */
export function serveDetail(station, fields) {
  serveRows([listRow(station)], [{ ...stationFields(station), POLL_DIV_CO: 'SOL', ...fields }]);
}
