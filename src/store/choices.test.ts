import { holdClock, passMinutes, settle, sighting } from '../../tests/faults/builders';
import { fakeOpinet, GURO, HAEUNDAE, launched } from '../../tests/faults/phone';
import { locate, openStation } from './choices';
import { changeNetwork, returnToForeground } from './lifecycle';

const IN_HAEUNDAE = { position: { lat: 35.1632, lng: 129.1636 } };
let opinet, phone;

beforeEach(async () => {
  holdClock();
  opinet = fakeOpinet();
  phone = await launched(opinet.source);
});

test.each([
  [IN_HAEUNDAE, null, HAEUNDAE],
  [{ position: { lat: 33.59, lng: 130.4 } }, 'outsideKorea', undefined],
  [{ problem: 'denied' }, 'denied', undefined],
])('locating at %j gives the problem %s and the area %s', async (reading, problem, areaCode) => {
  expect(await locate(phone.stores, async () => reading)).toBe(problem);
  expect(phone.list().query?.areaCode).toBe(areaCode);
});

test('a late fix never replaces an area chosen meanwhile', async () => {
  await locate(phone.stores, () => phone.choose(GURO).then(() => IN_HAEUNDAE));
  expect(phone.list().query.areaCode).toBe(GURO);
});

test('an old position is forgotten on resuming', async () => {
  await locate(phone.stores, async () => IN_HAEUNDAE);
  passMinutes(30);
  returnToForeground(phone.stores);
  expect(phone.stores.session.getState().userPosition).toBeNull();
});

test('opening a station makes one call, which serves for 30 minutes', async () => {
  const callsAfter = async (minutes) => {
    passMinutes(minutes);
    [1, 2].forEach(() => openStation(phone.stores, sighting('S00')));
    await settle();
    return opinet.lookUps.mock.calls.length;
  };
  expect([await callsAfter(0), await callsAfter(29), await callsAfter(1)]).toEqual([1, 1, 2]);
});

test('opening a station offline says so without a call', () => {
  changeNetwork(phone.stores, false);
  openStation(phone.stores, sighting('S00'));
  expect(phone.lookup('S00')).toEqual({ status: 'failed', trouble: 'offline' });
  expect(opinet.lookUps).not.toHaveBeenCalled();
});
