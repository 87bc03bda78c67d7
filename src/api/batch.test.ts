import { numbered } from '../../tests/faults/builders';
import { settle } from '../../tests/faults/clock';
import { requestInBatch } from './batch';
import { SourceError } from './fuelSource';

/** A batch whose calls stay open until the test answers them. */
function openBatch(count, maxBadReplies = 1) {
  const open = new Map();
  const ask = (name) => new Promise((resolve, reject) => open.set(name, { resolve, reject }));
  const answers = {};
  const outcome = requestInBatch(numbered(count), {
    request: ask,
    controlCall: () => ask('control'),
    onReply: (id, answer) => (answers[id] = answer),
    maxBadReplies,
  }).then(
    () => 'done',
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

test('scattered empties share one control call, and are then asked again one at a time', async () => {
  const { reply, answers, outcome } = openBatch(4);
  expect(await reply({ S00: null, S01: 1, S02: null, S03: 3 })).toEqual(['control']);
  expect(await reply({ control: undefined })).toEqual(['S00']);
  expect(answers).toEqual({ S01: 1, S03: 3 });
  expect(await reply({ S00: null })).toEqual(['S02']);
  await reply({ S02: 2 });
  expect([answers, await outcome]).toEqual([{ S00: null, S01: 1, S02: 2, S03: 3 }, 'done']);
});

test('an empty whose repeat fails is not believed, and ends the batch', async () => {
  const { reply, answers, outcome } = openBatch(2);
  await reply({ S00: null, S01: null, control: undefined });
  expect(await reply({ S00: 'timeout' })).toEqual([]);
  expect([answers, await outcome]).toEqual([{}, 'timeout']);
});

test('after a control call, a later request that brings rows serves in place of a second', async () => {
  const { reply } = openBatch(9);
  await reply({ S00: null, S01: null, S02: null, S03: null, S04: null, control: undefined });
  expect(await reply({ S05: null, S06: 6, S07: 7, S08: 8 })).toEqual(['S00']);
});

test('three empties in a row pause the batch, and a refusal ends it', async () => {
  const { reply, answers, outcome } = openBatch(50);
  expect(await reply({ S00: null, S01: null, S02: null, S03: null })).toEqual(['S04']);
  expect(await reply({ S04: null })).toEqual(['control']);
  expect(await reply({ control: 'refused' })).toEqual([]);
  expect([answers, await outcome]).toEqual([{}, 'refused']);
});

test('a control call says nothing of the empties that come after it', async () => {
  const { reply, answers, outcome } = openBatch(6);
  await reply({ S00: null, S01: null, S02: null, S03: null, S04: null, control: undefined });
  await reply({ S05: null, control: 'refused' });
  expect([answers, await outcome]).toEqual([{}, 'refused']);
});

test('the failure that ended the batch is the one told', async () => {
  const { reply, outcome } = openBatch(50, 3);
  await reply({ S00: 'failed', S01: 'timeout', S02: 'failed', S03: 'unreachable' });
  expect(await outcome).toBe('timeout');
});

test.each(['timeout', 'unreachable'])('%s ends it at once, keeping late answers', async (kind) => {
  const { reply, answers, outcome } = openBatch(50, 3);
  expect(await reply({ S00: kind, S01: 1, S02: null })).toEqual([]);
  expect([answers, await outcome]).toEqual([{ S01: 1 }, kind]);
});

test('it passes over a few bad replies, and still rejects', async () => {
  const { reply, answers, outcome } = openBatch(6, 3);
  await reply({ S00: 'failed', S01: 'oversized', S02: 2, S03: 'failed', S04: 4, S05: 5 });
  expect([answers, await outcome]).toEqual([{ S02: 2, S04: 4, S05: 5 }, 'failed']);
});
