import * as fc from 'fast-check';

import { scrubError } from './scrubError';

function hermesError(message: string, ...frames: string[]): Error {
  const stack = [`TypeError: ${message}`, ...frames.map((frame) => `    at ${frame}`)].join('\n');
  return Object.assign(new TypeError(message), { stack });
}

const FRAME = 'load (address at index.android.bundle:1:2345)';
const SCRUBBED = 'TypeError\n    at load (index.android.bundle:1:2345)';

test('keeps the type and the bytecode addresses of a Hermes stack', () => {
  const error = scrubError(hermesError('no price for A0001234', FRAME, 'apply (native)'));
  expect(error).toMatchObject({ name: 'TypeError', message: 'TypeError', stack: SCRUBBED });
});

test('drops the folder that identifies an iOS install', () => {
  const path = '/var/containers/Bundle/Application/6F9619FF-8B86/Gas Prices.app/main.jsbundle';
  expect(scrubError(hermesError('x', `?anon_0_ (address at ${path}:1:9)`)).stack).toBe(
    'TypeError\n    at ?anon_0_ (main.jsbundle:1:9)',
  );
});

test('keeps no part of any message, even lines that look like frames', () => {
  const line = fc.oneof(fc.string(), fc.constant('    at A0001234 (seoul.js:37:127)'));
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      expect(scrubError(hermesError(lines.join('\n'), FRAME)).stack).toBe(SCRUBBED);
    }),
  );
});

test('keeps no part of a message that was changed after the stack was taken', () => {
  const error = Object.assign(hermesError('near\n    at 37.49, 127.02', FRAME), { message: 'new' });
  expect(scrubError(error).stack).toBe(SCRUBBED);
});

test.each([
  ['a string', 'A0001234'],
  ['null', null],
  ['a station', { name: 'Gaebong', id: 'A0001234' }],
  [
    'an object that cannot be read',
    {
      get name(): string {
        throw new Error('A0001234');
      },
    },
  ],
])('reports %s as a bare Error', (_what, thrown) => {
  expect(scrubError(thrown)).toMatchObject({ name: 'Error', message: 'Error', stack: 'Error' });
});
