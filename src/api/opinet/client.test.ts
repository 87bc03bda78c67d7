import { inspect } from 'node:util';

import { advanceMinutes, freezeDate, settle } from '../../../tests/faults/clock';
import { FAULT_KINDS, loopbackOpinet, nextCallHangs } from '../../../tests/faults/loopback';
import { startOpinetServer, TEST_KEY } from '../../../tests/support/opinetServer';

const opinet = loopbackOpinet();
const QUERY = { prodcd: 'B027', area: '0116', cnt: 20 };

afterEach(() => jest.useRealTimers());

test('sends the key under both names, with or without a slash after the base address', async () => {
  const { server } = opinet;
  expect(await opinet.connect()('lowTop10', QUERY)).toHaveLength(14);
  await opinet.connect({ baseUrl: `${server.baseUrl}/` })('lowTop10', QUERY);
  const sent = `/api/lowTop10.do?out=json&code=${TEST_KEY}&certkey=${TEST_KEY}&prodcd=B027&area=0116&cnt=20`;
  const addresses = server.calls.map(({ pathname, search }) => pathname + search);
  expect(addresses.map((address) => address.replace(/&_=\d+$/, ''))).toEqual([sent, sent]);
});

test('no two calls share an address, in one millisecond, after a restart or with the clock put back', async () => {
  freezeDate();
  const call = opinet.connect();
  await Promise.all([call('lowTop10', QUERY), call('lowTop10', QUERY)]);
  advanceMinutes(1);
  await opinet.connect()('lowTop10', QUERY);
  advanceMinutes(-1);
  await call('lowTop10', QUERY);
  expect(new Set(opinet.server.calls.map(String)).size).toBe(4);
});

test("a phone's request has no cookies, and no header that would bypass an owner's cache", async () => {
  const sent = [];
  // React Native's XMLHttpRequest, which sends cookies unless told not to.
  globalThis.XMLHttpRequest = class {
    withCredentials = true;
    headers = [];
    onloadend = null;
    status = 200;
    responseText = '{"RESULT":{"OIL":[]}}';
    open() {}
    addEventListener() {}
    setRequestHeader = (name) => this.headers.push(name);
    send = () => (sent.push(this), this.onloadend());
  };
  // axios picks its adapter when it is loaded.
  jest.resetModules();
  const call = require('./client').createOpinetClient({
    key: TEST_KEY,
    baseUrl: opinet.server.baseUrl,
  });
  await call('lowTop10', QUERY).finally(() => delete globalThis.XMLHttpRequest);
  expect(sent).toMatchObject([{ withCredentials: false, headers: ['Accept'] }]);
});

test('an id cannot add parameters of its own', async () => {
  await opinet.connect()('detailById', { id: 'A&area=01#(가)' });
  expect(opinet.takeCalls()).toEqual(['A&area=01#(가)']);
});

test.each(FAULT_KINDS.slice(1))('%s is told as %s, without key or area', async (fault, kind) => {
  opinet.server.fault = fault;
  const error = await opinet.source.topTen('0116', 'GASOLINE').catch((thrown) => thrown);
  expect(error).toMatchObject({ name: 'SourceError', kind });
  expect(inspect(error, { depth: 9, showHidden: true })).not.toMatch(/TESTKEY|area=|127\.0/);
});

test('gives up after ten seconds and no sooner', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const arrival = nextCallHangs(opinet.server);
  const onFailure = jest.fn();
  const call = opinet.connect()('lowTop10', QUERY).catch(onFailure);
  await arrival;
  jest.advanceTimersByTime(9_999);
  await settle();
  expect(onFailure).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  await call;
  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
});

describe('a reply that never ends', () => {
  let endless;
  afterEach(() => endless.close());

  /** Resolves to the failure, once the server has seen the connection close too. */
  async function ask(begin, { timeoutMs = 100_000, signal = undefined } = {}) {
    let closing;
    endless = await startOpinetServer((_, response) => {
      closing = new Promise((closed) => response.on('close', closed));
      begin(response);
    });
    const call = opinet.connect({ baseUrl: endless.origin, timeoutMs });
    const error = await call('lowTop10', QUERY, signal).catch((thrown) => thrown);
    await closing;
    return error.kind;
  }

  test('is refused at its first bytes if it announces over 1 MB', async () => {
    const begin = (response) => response.writeHead(200, { 'Content-Length': 1_000_001 }).write('{');
    expect(await ask(begin)).toBe('oversized');
  });

  test('is refused once 1 MB has come unannounced', async () => {
    expect(await ask((response) => response.write('가'.repeat(340_000)))).toBe('oversized');
  });

  test('times out although it has begun', async () => {
    expect(await ask((response) => response.write('{'), { timeoutMs: 50 })).toBe('timeout');
  });

  test('is dropped when the caller cancels', async () => {
    const caller = new AbortController();
    expect(await ask(() => caller.abort(), { signal: caller.signal })).toBe('unreachable');
  });
});

test('a call cancelled beforehand is never sent', async () => {
  const caller = new AbortController();
  caller.abort();
  await expect(opinet.connect()('lowTop10', QUERY, caller.signal)).rejects.toThrow();
  expect(opinet.takeCalls()).toEqual([]);
});
