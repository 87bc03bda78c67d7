import { SourceError } from './fuelSource';

const MAX_CONCURRENT_CALLS = 3;
/** Each control call that passes multiplies the run of empties that triggers the next one. */
const EMPTY_RUN_GROWTH = 4;

type Batch<Reply> = {
  /** Resolves to null for an empty reply. */
  request: (id: string) => Promise<Reply | null>;
  /** Rejects if the source is refusing calls. */
  controlCall: () => Promise<void>;
  onReply: (id: string, reply: Reply | null) => void;
  /** How many bad replies in a row end the batch. Any other error ends it at once. */
  maxBadReplies: number;
};

function isBadReply(error: unknown): boolean {
  return error instanceof SourceError && ['failed', 'oversized'].includes(error.kind);
}

/**
 * Requests three ids at a time, and rejects if any went unanswered.
 *
 * A refusal looks like an empty reply. So an empty is reported only after a control call has
 * returned rows, and the same request, repeated alone, is empty again. A run of empties triggers the
 * control call early, so that a refused batch stops soon.
 */
export async function requestInBatch<Reply>(
  ids: readonly string[],
  { request, controlCall, onReply, maxBadReplies }: Batch<Reply>,
): Promise<void> {
  const waiting = [...ids];
  const empties: string[] = [];
  let error: unknown = null;
  let isStopped = false;
  let badReplies = 0;
  let emptyRun = 0;
  let maxEmptyRun = MAX_CONCURRENT_CALLS;
  /** How many of the empties were followed by proof that the source answers. */
  let provenEmpties = 0;
  let hasControlPassed = false;

  async function attempt(id: string, isRepeat: boolean): Promise<void> {
    const earlierEmpties = empties.length;
    try {
      const reply = await request(id);
      badReplies = 0;
      if (reply === null && !isRepeat) {
        empties.push(id);
        emptyRun += 1;
        return;
      }
      emptyRun = 0;
      if (hasControlPassed) provenEmpties = Math.max(provenEmpties, earlierEmpties);
      onReply(id, reply);
    } catch (thrown) {
      if (isStopped) return;
      error = thrown;
      isStopped = ++badReplies >= maxBadReplies || !isBadReply(thrown);
    }
  }

  async function worker(): Promise<void> {
    while (!isStopped && emptyRun < maxEmptyRun) {
      const id = waiting.shift();
      if (id === undefined) return;
      await attempt(id, false);
    }
  }

  while (!isStopped && waiting.length > 0) {
    await Promise.all(Array.from({ length: MAX_CONCURRENT_CALLS }, worker));
    if (isStopped || provenEmpties === empties.length) continue;
    await controlCall();
    hasControlPassed = true;
    provenEmpties = empties.length;
    emptyRun = 0;
    maxEmptyRun *= EMPTY_RUN_GROWTH;
  }
  for (const id of empties) if (!isStopped) await attempt(id, true);
  if (error !== null) throw error;
}
