import { createOpinetClient } from '@/api/opinet/client';
import { createOpinetSource } from '@/api/opinet/opinetSource';

import { startOpinetServer, TEST_KEY } from '../support/opinetServer';

// The phone presets resolve axios's browser build, and Jest has no XMLHttpRequest to give it.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

/** Gives each test of the file a new server, and the app's own source pointed at it. */
export function loopbackOpinet() {
  const opinet = {
    /** The `area` or `id` of each call since this was last used; "control" for a control call. */
    takeCalls: () =>
      opinet.server.calls
        .splice(0)
        .map(({ searchParams: query }) => query.get('area') ?? query.get('id') ?? 'control'),
    within: (code) => opinet.server.stations.filter(({ district }) => district.startsWith(code)),
    served: (id) => opinet.server.stations.find((each) => each.id === id),
    /** The ids of an area's ten, worked out from the server's data, not by the app's code. */
    cheapestIn: (code, product = 'B027') =>
      opinet
        .within(code)
        .filter(({ prices }) => prices[product] >= 1000)
        .map(({ id, prices }) => `${prices[product]} ${id}`)
        .sort()
        .slice(0, 10)
        .map((line) => line.slice(5)),
    connect: (settings = {}) =>
      createOpinetClient({ key: TEST_KEY, baseUrl: opinet.server.baseUrl, ...settings }),
  };

  beforeEach(async () => {
    process.env.no_proxy = '127.0.0.1';
    Object.assign(opinet, { server: await startOpinetServer(), maxOpen: 0 });
    let open = 0;
    opinet.source = createOpinetSource((...call) => {
      // Only a call that will never be answered gets a short deadline, so a busy machine fails none.
      const timeoutMs = opinet.server.fault === 'hang' ? 20 : 100_000;
      opinet.maxOpen = Math.max(opinet.maxOpen, ++open);
      return opinet
        .connect({ timeoutMs })(...call)
        .finally(() => open--);
    });
  });
  afterEach(() => opinet.server.close());
  return opinet;
}

/** Resolves when the server gets its next call, and leaves that call unanswered. */
export const nextCallHangs = (server) =>
  new Promise((arrived) => (server.fault = () => (arrived(), 'hang')));

export const FAULT_KINDS = Object.entries({
  refuse: 'refused',
  error: 'failed',
  html: 'failed',
  cut: 'failed',
  drop: 'unreachable',
  hang: 'timeout',
  huge: 'oversized',
});
