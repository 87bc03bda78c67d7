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
const isBadReply = ({ kind }: SourceError): boolean => kind === 'failed' || kind === 'oversized';

/**
 * Requests three ids at a time. It goes on past one id's failure, and resolves to those errors. It
 * rejects at a refusal or an outage: three failures in a row, or no answer at all.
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
  const failures: SourceError[] = [];
  /** Counted since the last reply with rows. */
  let run = { empty: 0, failed: 0 };
  let maxEmptyRun = MAX_CONCURRENT_CALLS;

  async function attempt(id: string): Promise<void> {
    try {
      const reply = await request(id);
      if (reply === null) {
        empties.push(id);
        run.empty += 1;
      } else {
        run = { empty: 0, failed: 0 };
        onReply(id, reply);
      }
    } catch (error) {
      failures.push(error instanceof SourceError ? error : new SourceError('failed'));
      run.failed += 1;
    }
  }

  /** Pauses at a failure, until the other open calls show whether it is an outage. */
  async function worker(): Promise<void> {
    do {
      const id = waiting.shift();
      if (id === undefined) return;
      await attempt(id);
    } while (run.failed === 0 && run.empty < maxEmptyRun);
  }

  function stopAtOutage(): void {
    if (run.failed >= MAX_CONCURRENT_CALLS) throw failures.at(-1);
  }

  while (waiting.length > 0) {
    stopAtOutage();
    if (run.empty >= maxEmptyRun) {
      // Stops a refused batch within a few calls.
      await controlCall();
      run.empty = 0;
      maxEmptyRun *= EMPTY_RUN_GROWTH;
    }
    await Promise.all(Array.from({ length: MAX_CONCURRENT_CALLS }, worker));
  }
  for (const id of empties.splice(0)) {
    stopAtOutage();
    await attempt(id);
  }
  if (empties.length > 0) await controlCall();
  for (const id of empties) onReply(id, null);
  const unanswered = failures.find((failure) => !isBadReply(failure));
  if (unanswered && failures.length === ids.length) throw unanswered;
  return failures;
}
