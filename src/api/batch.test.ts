import { numbered, settle } from '../../tests/faults/builders';
import { askInBatch } from './batch';
import { SourceError } from './fuelSource';

/** A batch whose calls stay open until the test answers them. */
function openBatch(count, patience = 1) {
  const open = new Map();
  const ask = (name) => new Promise((resolve, reject) => open.set(name, { resolve, reject }));
  const answers = {};
  const outcome = askInBatch(numbered(count), {
    ask,
    confirmAnswering: () => ask('control'),
    onAnswer: (question, answer) => (answers[question] = answer),
    patience,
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

test('no questions make no call', async () => {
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

test('one control call after the last reply vouches for scattered empties', async () => {
  const { reply, answers, outcome } = openBatch(4);
  expect(await reply({ S00: null, S01: 1, S02: null, S03: 3 })).toEqual(['control']);
  expect(answers).toEqual({ S01: 1, S03: 3 });
  await reply({ control: undefined });
  expect([answers, await outcome]).toEqual([{ S00: null, S01: 1, S02: null, S03: 3 }, 'done']);
});

test('three empties in a row pause the batch, and a refusal ends it', async () => {
  const { reply, answers, outcome } = openBatch(50);
  expect(await reply({ S00: null, S01: null, S02: null, S03: null })).toEqual(['S04', 'control']);
  expect(await reply({ control: 'refused', S04: null })).toEqual([]);
  expect([answers, await outcome]).toEqual([{}, 'refused']);
});

test('a control call says nothing of the empties that come after it', async () => {
  const { reply, answers, outcome } = openBatch(4);
  await reply({ S00: null, S01: null, S02: null, control: undefined });
  await reply({ S03: null, control: 'refused' });
  expect([answers, await outcome]).toEqual([{ S00: null, S01: null, S02: null }, 'refused']);
});

test('the failure that ended the batch is the one told', async () => {
  const { reply, outcome } = openBatch(50, 3);
  await reply({ S00: 'failed', S01: null, S02: null, S03: null });
  await reply({ control: 'refused', S04: 'timeout', S05: 'failed' });
  expect(await outcome).toBe('refused');
});

test.each(['timeout', 'unreachable'])('%s ends it at once, keeping late answers', async (kind) => {
  const { reply, answers, outcome } = openBatch(50, 3);
  expect(await reply({ S00: kind, S01: 1, S02: null })).toEqual([]);
  expect([answers, await outcome]).toEqual([{ S01: 1 }, kind]);
});

test('within its patience it passes over bad replies, and still rejects', async () => {
  const { reply, answers, outcome } = openBatch(6, 3);
  await reply({ S00: 'failed', S01: 'oversized', S02: 2, S03: 'failed', S04: 4, S05: 5 });
  expect([answers, await outcome]).toEqual([{ S02: 2, S04: 4, S05: 5 }, 'failed']);
});
