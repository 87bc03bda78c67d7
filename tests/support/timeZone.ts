import { runInThisContext } from 'node:vm';

// Jest hands tests a copy of `process.env`, and only the real one sets the time zone.
const environment = runInThisContext('process.env');
const ownZone = environment.TZ;

export function setTimeZone(zone) {
  if (zone) environment.TZ = zone;
  else delete environment.TZ;
}

afterEach(() => setTimeZone(ownZone));
