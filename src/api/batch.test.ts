import { numbered } from '../../tests/faults/builders';
import { settle } from '../../tests/faults/clock';
import { requestInBatch } from './batch';
import { SourceError } from './fuelSource';

/** A batch whose calls stay open until the test answers them. */
function openBatch(count) {
  const open = new Map();
  const ask = (name) => new Promise((resolve, reject) => open.set(name, { resolve, reject }));
  const answers = {};
  const outcome = requestInBatch(numbered(count), {
    request: ask,
    controlCall: () => ask('control'),
    onReply: (id, answer) => (answers[id] = answer),
  }).then(
    (failures) => ['done', ...failures.map(({ kind }) => kind)].join(),
    ({ kind }) => kind,
  );

  /** Gives the replies in order, and resolves to the calls then open. */
  async function reply(replies = {}) {
    for (const [name, answer] of Object.entries(replies)) {
      await settle();
      const { resolve, reject } = open.get(name);
      open.delete(name);
      if (typeof answer === 'string') reject(new SourceError(answer));
      else resolve(answer);
    }
    await settle();
    return [...open.keys()];
  }
  return { reply, answers, outcome };
}

test('no ids make no call', async () => {
  expect(await openBatch(0).outcome).toBe('done');
});

test('keeps three calls open, and reports each answer as it comes', async () => {
  const { reply, answers, outcome } = openBatch(5);
  expect(await reply()).toEqual(['S00', 'S01', 'S02']);
  expect(await reply({ S01: 1 })).toEqual(['S00', 'S02', 'S03']);
  expect(answers).toEqual({ S01: 1 });
  expect(await reply({ S03: 3, S04: 4, S02: 2, S00: 0 })).toEqual([]);
  expect(await outcome).toBe('done');
});

test('scattered empties are asked again one at a time, and then share one control call', async () => {
  const { reply, answers, outcome } = openBatch(5);
  expect(await reply({ S00: null, S01: 1, S02: null, S03: 3, S04: null })).toEqual(['S00']);
  expect(await reply({ S00: null })).toEqual(['S02']);
  expect(await reply({ S02: 2, S04: null })).toEqual(['control']);
  expect(answers).toEqual({ S01: 1, S02: 2, S03: 3 });
  await reply({ control: undefined });
  expect([answers, await outcome]).toEqual([
    { S00: null, S01: 1, S02: 2, S03: 3, S04: null },
    'done',
  ]);
});

test('a repeat that brings rows needs no control call', async () => {
  const { reply, outcome } = openBatch(1);
  await reply({ S00: null });
  expect([await reply({ S00: 1 }), await outcome]).toEqual([[], 'done']);
});

test.each([
  ['whose repeat fails', { S00: 'timeout' }, 'timeout'],
  ['whose control call is refused', { S00: null, control: 'refused' }, 'refused'],
])('an empty %s is not believed', async (_, replies, kind) => {
  const { reply, answers, outcome } = openBatch(1);
  await reply({ S00: null });
  expect([await reply(replies), answers, await outcome]).toEqual([[], {}, kind]);
});

test('three empties in a row pause the batch, and a refusal ends it', async () => {
  const { reply, answers, outcome } = openBatch(50);
  expect(await reply({ S00: null, S01: null, S02: null, S03: null })).toEqual(['S04']);
  expect(await reply({ S04: null })).toEqual(['control']);
  expect(await reply({ control: 'refused' })).toEqual([]);
  expect([answers, await outcome]).toEqual([{}, 'refused']);
});

test('an early control call vouches for no empty, since the quota may end after it', async () => {
  const { reply, answers, outcome } = openBatch(6);
  await reply({ S00: null, S01: null, S02: null, S03: null, S04: null, control: undefined });
  await reply({ S05: null });
  await reply({ ...Object.fromEntries(numbered(6).map((id) => [id, null])), control: 'refused' });
  expect([answers, await outcome]).toEqual([{}, 'refused']);
});

test.each(['failed', 'timeout', 'unreachable'])(
  '%s three times in a row is an outage',
  async (kind) => {
    const { reply, outcome } = openBatch(50);
    expect(await reply({ S00: kind })).toEqual(['S01', 'S02']);
    expect([await reply({ S01: kind, S02: kind }), await outcome]).toEqual([[], kind]);
  },
);

test.each([
  ['timeout', 'timeout'],
  ['failed', 'done,failed'],
])('a single call that ends as %s', async (kind, result) => {
  const { reply, outcome } = openBatch(1);
  await reply({ S00: kind });
  expect(await outcome).toBe(result);
});

test('it passes over the failures of single ids, and returns them', async () => {
  const { reply, answers, outcome } = openBatch(6);
  await reply({ S00: 'failed', S01: 'oversized', S02: 2, S03: 3, S04: 'timeout', S05: 5 });
  expect([answers, await outcome]).toEqual([
    { S02: 2, S03: 3, S05: 5 },
    'done,failed,oversized,timeout',
  ]);
});
