import { SourceError } from './fuelSource';

const CALLS_AT_ONCE = 3;

type Batch<Question, Answer> = {
  /** Resolves to null for an empty reply. */
  ask: (question: Question) => Promise<Answer | null>;
  /** Rejects unless the source is answering in earnest. */
  confirmAnswering: () => Promise<void>;
  onAnswer: (question: Question, answer: Answer | null) => void;
  /** How many bad replies in a row end the batch. A refusal or no reply ends it at once. */
  patience: number;
};

function isBadReply(error: unknown): boolean {
  return error instanceof SourceError && ['failed', 'oversized'].includes(error.kind);
}

/**
 * Asks three questions at a time, and rejects if any went unanswered.
 *
 * A refusal looks like an empty reply, so empties are held back until a control call made after
 * them succeeds; an earlier one proves nothing, since the quota may have run out in between. That
 * call closes the batch. The first run of three empties brings one forward, to stop at a refusal.
 */
export async function askInBatch<Question, Answer>(
  questions: readonly Question[],
  { ask, confirmAnswering, onAnswer, patience }: Batch<Question, Answer>,
): Promise<void> {
  const unconfirmed: Question[] = [];
  let failure: unknown = null;
  let emptiesInARow = 0;
  let failuresInARow = 0;
  let isStopped = false;
  let earlyControl: Promise<void> | null = null;

  /** The failure that ends the batch is the one told, whatever befalls the calls still open. */
  function fail(error: unknown, isFinal: boolean): void {
    if (isStopped) return;
    failure = error;
    isStopped = isFinal;
  }

  async function confirmEmpties(): Promise<void> {
    const empties = unconfirmed.splice(0);
    try {
      await confirmAnswering();
      empties.forEach((question) => onAnswer(question, null));
    } catch (error) {
      fail(error, true);
    }
  }

  async function askOne(question: Question): Promise<void> {
    if (earlyControl) await earlyControl;
    if (isStopped) return;
    try {
      const answer = await ask(question);
      failuresInARow = 0;
      if (answer !== null) {
        emptiesInARow = 0;
        onAnswer(question, answer);
        return;
      }
      unconfirmed.push(question);
      if (++emptiesInARow >= CALLS_AT_ONCE && !isStopped) await (earlyControl ??= confirmEmpties());
    } catch (error) {
      fail(error, ++failuresInARow >= patience || !isBadReply(error));
    }
  }

  // Each lane starts within this call, so the first requests leave before React draws the wait.
  const waiting = questions.values();
  async function lane(): Promise<void> {
    for (const question of waiting) await askOne(question);
  }
  await Promise.all(Array.from({ length: CALLS_AT_ONCE }, lane));
  if (!isStopped && unconfirmed.length > 0) await confirmEmpties();
  if (failure !== null) throw failure;
}
