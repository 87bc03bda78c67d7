import { SourceError } from './fuelSource';

const MAX_CONCURRENT_CALLS = 3;
/** Many districts truly sell no premium, so each early check that passes makes the next one rarer. */
const EMPTY_RUN_GROWTH = 4;

type Batch<Reply> = {
  /** Resolves to null for an empty reply. */
  request: (id: string) => Promise<Reply | null>;
  controlCall: () => Promise<void>;
  /** Null means that the reply is truly empty. */
  onReply: (id: string, reply: Reply | null) => void;
};

/** The source did answer, so the fault may lie with this one question. */
function isBadReply(error: unknown): error is SourceError {
  return error instanceof SourceError && ['failed', 'oversized'].includes(error.kind);
}

/**
 * Requests three ids at a time. It goes on past a bad reply, and resolves to those errors. It stops
 * and rejects at a refusal or an outage.
 *
 * A refusal looks like an empty reply. So each empty is asked again alone, in case the burst was
 * refused. One control call must then bring a row: it is last, since the quota may end at any call.
 */
export async function requestInBatch<Reply>(
  ids: readonly string[],
  { request, controlCall, onReply }: Batch<Reply>,
): Promise<SourceError[]> {
  const waiting = [...ids];
  const empties: string[] = [];
  const badReplies: SourceError[] = [];
  const outages: unknown[] = [];
  /** Counted since the last reply with rows. */
  let misses = { empty: 0, bad: 0 };
  let maxEmptyRun = MAX_CONCURRENT_CALLS;

  async function attempt(id: string): Promise<void> {
    try {
      const reply = await request(id);
      if (reply === null) {
        empties.push(id);
        misses.empty += 1;
      } else {
        misses = { empty: 0, bad: 0 };
        onReply(id, reply);
      }
    } catch (error) {
      if (isBadReply(error)) badReplies.push(error);
      else outages.push(error);
      misses.bad += 1;
    }
  }

  const isFailing = (): boolean => misses.bad >= MAX_CONCURRENT_CALLS;

  async function worker(): Promise<void> {
    while (outages.length === 0 && !isFailing() && misses.empty < maxEmptyRun) {
      const id = waiting.shift();
      if (id === undefined) return;
      await attempt(id);
    }
  }

  while (waiting.length > 0) {
    if (isFailing()) throw badReplies[0];
    if (misses.empty >= maxEmptyRun) {
      // Stops a refused batch within a few calls.
      await controlCall();
      misses.empty = 0;
      maxEmptyRun *= EMPTY_RUN_GROWTH;
    }
    await Promise.all(Array.from({ length: MAX_CONCURRENT_CALLS }, worker));
    if (outages.length > 0) throw outages[0];
  }
  for (const id of empties.splice(0)) {
    await attempt(id);
    if (outages.length > 0) throw outages[0];
  }
  if (empties.length > 0) await controlCall();
  for (const id of empties) onReply(id, null);
  return badReplies;
}
