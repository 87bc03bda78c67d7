import * as v from 'valibot';

import { SourceError, type SourceErrorKind } from '../src/api/fuelSource';
import { opinetAreaCode } from '../src/api/opinet/areaCodes';
import type { OpinetClient } from '../src/api/opinet/client';
import { createOpinetSource } from '../src/api/opinet/opinetSource';
import { DISTRICTS, REGIONS } from '../src/model/areas/areas';
import { judgeList, RANKING_LENGTH } from '../src/model/savedList';
import { cleanText } from '../src/utils/cleanText';
import { parseEach } from '../src/utils/parseEach';

/** A free key has 300 calls a day for every install together. */
const MAX_CALLS = 25;
const SEOUL = '01';

const EXPLANATIONS: Record<SourceErrorKind, string> = {
  refused: "Opinet answers with empty lists: the key is wrong, or today's calls are used up.",
  unreachable: 'Opinet could not be reached. Check the network and OPINET_BASE_URL.',
  timeout: 'Opinet took too long to answer.',
  failed: 'Opinet sent an error, or a reply that the app cannot read.',
  oversized: 'Opinet sent a reply over 1 MB.',
};

type Report = { ok: (line: string) => void; differs: (line: string) => void };

const AreaText = v.pipe(
  v.string(),
  v.transform((text) => cleanText(text, 40)),
);
const AreaRow = v.object({ AREA_CD: AreaText, AREA_NM: AreaText });

async function tryPrices(call: OpinetClient, { ok, differs }: Report): Promise<void> {
  const source = createOpinetSource(call);
  const query = { areaCode: SEOUL, fuel: 'GASOLINE' } as const;
  const reply = await source.topTen(query.areaCode, query.fuel);
  if (!reply) {
    await source.controlCall();
    return differs("Seoul's gasoline list is empty.");
  }
  const { rows } = reply;
  const ten = judgeList(query, reply).rows.slice(0, RANKING_LENGTH);
  const summary = `Seoul's gasoline list has ${rows.length} readable rows and ${ten.length} ranked.`;
  (ten.length === RANKING_LENGTH ? ok : differs)(summary);
  for (const { station } of ten) {
    if (station.brand === 'UNKNOWN')
      differs(`${station.id} has a brand that the app does not know.`);
    if (station.name === station.id) differs(`${station.id} has no name.`);
  }

  const [cheapest] = ten;
  if (!cheapest) return;
  const { id, name } = cheapest.station;
  const detail = await source.detail(id);
  if (!detail) await source.controlCall();
  const gasoline = detail?.prices.GASOLINE;
  if (!gasoline?.reportedAt) return differs(`The detail of ${id} has no dated gasoline price.`);
  const { priceKrw, reportedAt } = gasoline;
  ok(`${name}: ${cheapest.priceKrw} won listed, ${priceKrw} in its detail, as of ${reportedAt}.`);
}

/** Compares the regions, or one region's districts. Resolves to the codes that both sides have. */
async function compareAreas(call: OpinetClient, report: Report, region = ''): Promise<string[]> {
  const rows = await call('areaCode', region ? { area: region } : {});
  if (rows.length === 0) await createOpinetSource(call).controlCall();
  const theirs = new Map(parseEach(AreaRow, rows).map((row) => [row.AREA_CD, row.AREA_NM]));
  if (theirs.size === 0 && rows.length > 0) throw new SourceError('failed');

  const ours = (region ? DISTRICTS : REGIONS)
    .map(({ code, name }) => ({ code: opinetAreaCode(code), name }))
    .filter(({ code }) => code.startsWith(region));
  for (const { code, name } of ours) {
    const theirName = theirs.get(code);
    // Two regions that share a code cannot both have its name.
    const isShared = ours.filter((other) => other.code === code).length > 1;
    if (theirName === undefined)
      report.differs(`${code} ${name} is in the app, but not in Opinet.`);
    else if (theirName !== name && !isShared) {
      report.differs(`${code} is ${name} in the app, but ${theirName} in Opinet.`);
    }
  }
  const shared: string[] = [];
  for (const [code, name] of theirs) {
    if (ours.some((area) => area.code === code)) shared.push(code);
    else report.differs(`${code} ${name} is in Opinet, but not in the app.`);
  }
  return shared;
}

/** Prints each finding as it is made, and resolves to whether the check passed. */
export async function checkOpinet(
  client: OpinetClient,
  print: (line: string) => void,
): Promise<boolean> {
  let calls = 0;
  let problems = 0;
  const call: OpinetClient = (...args) => {
    if (calls === MAX_CALLS) throw new Error(`The check has used its ${MAX_CALLS} calls.`);
    calls++;
    return client(...args);
  };
  const problem = (line: string): void => {
    problems++;
    print(line);
  };
  const report: Report = {
    ok: (line) => print(`ok       ${line}`),
    differs: (line) => problem(`differs  ${line}`),
  };

  try {
    await createOpinetSource(call).controlCall();
    report.ok('Opinet accepts the key.');
    await tryPrices(call, report);
    const regions = await compareAreas(call, report);
    let districts = 0;
    for (const region of regions) districts += (await compareAreas(call, report, region)).length;
    print(`Codes in both the app and Opinet: ${regions.length} regions, ${districts} districts.`);
  } catch (error) {
    problem(`stopped  ${error instanceof SourceError ? EXPLANATIONS[error.kind] : String(error)}`);
  }
  print(`${problems === 0 ? 'Passed' : 'Failed'}. Calls made: ${calls}.`);
  return problems === 0;
}
