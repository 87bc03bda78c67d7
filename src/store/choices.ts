import type { PositionProblem, PositionReading } from '@/device/positionReading';
import { findArea, type Area } from '@/model/areas/areas';
import { districtAt } from '@/model/areas/locate';
import type { StationQuote } from '@/model/favourite';
import type { FuelType } from '@/model/fuel';

import type { Stores } from './stores';

// What the driver can choose. Those that resolve to a boolean say whether the choice was saved.

export function chooseArea(
  { session, prefs, topTen }: Stores,
  area: Area,
  by: 'picker' | 'locate' = 'picker',
): Promise<boolean> {
  const serial = session.getState().areaChoice.serial + 1;
  session.setState({ isPickerOpen: false, activeStation: null, areaChoice: { serial, by } });
  const saving = prefs.getState().change({
    regionCode: area.region.code,
    districtCode: area.district?.code ?? null,
    onboardingDone: true,
  });
  // Choosing the same area again changes no query, yet reopens it.
  if (session.getState().isMapInFront) topTen.getState().ensureFresh();
  return saving;
}

export function chooseFuel({ session }: Stores, fuel: FuelType): void {
  session.setState({ fuel, activeStation: null });
}

export function chooseDefaultFuel({ session, prefs }: Stores, fuel: FuelType): Promise<boolean> {
  const saving = prefs.getState().change({ fuel });
  session.setState({ fuel: null });
  return saving;
}

export function openStation({ session, details }: Stores, sighting: StationQuote): void {
  session.setState({ activeStation: sighting });
  void details.getState().lookUp(sighting.station.id);
}

export function clearSavedPrices({ savedLists, details }: Stores): Promise<boolean> {
  details.getState().clear();
  return savedLists.getState().clear();
}

export type LocateProblem = PositionProblem | 'outsideKorea';

export async function locate(
  stores: Stores,
  readPosition: () => Promise<PositionReading>,
): Promise<LocateProblem | 'notSaved' | null> {
  const { session } = stores;
  const { isLocating, areaChoice } = session.getState();
  if (isLocating) return null;
  session.setState({ isLocating: true });
  const reading = await readPosition();
  session.setState({ isLocating: false });

  // A late fix never replaces an area chosen meanwhile.
  const isOvertaken = session.getState().areaChoice !== areaChoice;
  if ('problem' in reading) return isOvertaken ? null : reading.problem;

  const area = findArea(districtAt(reading.position)?.code ?? null);
  const userPosition = area && { position: reading.position, readAt: new Date().toISOString() };
  session.setState({ userPosition });
  if (isOvertaken) return null;
  if (!area) return 'outsideKorea';
  return (await chooseArea(stores, area, 'locate')) ? null : 'notSaved';
}
