import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { loopbackOpinet } from '../tests/faults/loopback';
import { TEST_KEY } from '../tests/support/opinetServer';
import { envWithoutSettings, inTemporaryFolder, ROOT } from './builds/sandbox';
import { checkOpinet } from './check-opinet-steps';

const opinet = loopbackOpinet();

async function check() {
  const lines = [];
  const hasPassed = await checkOpinet(opinet.connect({ timeoutMs: 100_000 }), (line) =>
    lines.push(line),
  );
  const findings = lines.filter((line) => /^(differs|stopped)/.test(line));
  expect(hasPassed).toBe(findings.length === 0);
  return findings.map((line) => line.slice(9));
}

/** Runs the command with this .env. The address is always the loopback server's. */
const command = (dotEnv: string) =>
  inTemporaryFolder((cwd) => {
    writeFileSync(join(cwd, '.env'), dotEnv);
    const env = {
      ...envWithoutSettings(),
      EXPO_NO_DOTENV: '0',
      OPINET_BASE_URL: opinet.server.baseUrl,
    };
    const args = ['--tsconfig', join(ROOT, 'tsconfig.json'), join(__dirname, 'check-opinet.ts')];
    return new Promise((resolve) =>
      execFile(join(ROOT, 'node_modules/.bin/tsx'), args, { cwd, env }, (error, stdout, stderr) =>
        resolve({ status: error?.code ?? 0, output: stdout + stderr }),
      ),
    );
  });

test('the command reads the key from .env, and passes in 20 calls', async () => {
  const { status, output } = await command(`OPINET_API_KEY=${TEST_KEY}`);
  expect(output).toContain('16 regions, 230 districts.\nPassed. Calls made: 20.');
  expect([status, opinet.takeCalls().length]).toEqual([0, 20]);
});

test('the command fails on a difference, and never prints the key', async () => {
  opinet.server.areas.push({ code: '99', name: TEST_KEY });
  const { status, output } = await command(`OPINET_API_KEY=${TEST_KEY}`);
  expect([status, output]).toEqual([1, expect.stringContaining('99 [key] is in Opinet')]);
  expect(output).not.toContain(TEST_KEY);
});

test('the command makes no call without a key', async () => {
  expect(await command('OPINET_API_KEY= ')).toEqual({
    status: 1,
    output: expect.stringContaining('OPINET_API_KEY is not set'),
  });
  expect(opinet.takeCalls()).toEqual([]);
});

test('names each area that is gone, renamed or new', async () => {
  const { server } = opinet;
  server.areas = server.areas.filter(({ code }) => !['19', '0116', '2006'].includes(code));
  server.areas.push({ code: '0116', name: '새구로구' }, { code: '1599', name: '새구' });
  expect((await check()).sort()).toEqual(
    [
      '19 세종 is in the app, but not in Opinet.',
      '0116 is 구로구 in the app, but 새구로구 in Opinet.',
      '1599 새구 is in Opinet, but not in the app.',
      '2006 목포시 is in the app, but not in Opinet.',
    ].sort(),
  );
});

test('notices a new brand code and a changed detail', async () => {
  const [first] = opinet.server.stations;
  Object.assign(first, { brand: 'ZZZ', prices: { B027: 1500 }, detail: { OIL_PRICE: [] } });
  expect(await check()).toEqual([
    `${first.id} has a brand that the app does not know.`,
    `The detail of ${first.id} has no dated gasoline price.`,
  ]);
});

test.each([
  [{ fault: 'refuse' }, 'the key is wrong', 1],
  [{ quota: 10 }, "today's calls are used up", 12],
  [{ fault: 'html' }, 'cannot read', 1],
  [{ fault: 'drop' }, 'could not be reached', 1],
])('%j stops it, and is not taken for a change of codes', async (behaviour, words, calls) => {
  Object.assign(opinet.server, behaviour);
  expect(await check()).toEqual([expect.stringContaining(words)]);
  expect(opinet.takeCalls()).toHaveLength(calls);
});

test('never makes more than 25 calls', async () => {
  opinet.server.areas = opinet.server.areas.filter(({ code }) => code.length === 2);
  expect((await check()).at(-1)).toContain('has used its 25 calls');
  expect(opinet.takeCalls()).toHaveLength(25);
});
