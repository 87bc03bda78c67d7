import type { FuelSource } from '@/api/fuelSource';
import { backoffAfter, isBackingOff } from '@/model/backoff';
import { isContradicted } from '@/model/staleness';

import { toFetchError, type FetchError } from './fetchError';
import {
  createRequestJobs,
  type RequestJob,
  type RequestTarget,
  type RevalidateReason,
} from './requestJobs';
import { selectListKey } from './selectors';
import type { Progress, RequestsState, Stores } from './stores';

export type Revalidate = (reason: RevalidateReason, targets?: readonly RequestTarget[]) => void;

export type RequestResult = { target: RequestTarget; error: FetchError | null; isManual: boolean };

type Request = { target: RequestTarget; job: RequestJob; isManual: boolean };

type RunningRequest = Request & { controller: AbortController };

/** A copy with the key set, or deleted if there is no value. The same map if nothing changes. */
function withEntry<Value>(map: ReadonlyMap<string, Value>, key: string, value?: Value): typeof map {
  if (map.get(key) === value) return map;
  const next = new Map(map);
  if (value === undefined) next.delete(key);
  else next.set(key, value);
  return next;
}

/** The one place that decides whether Opinet is called. */
export function createRevalidate(
  stores: Stores,
  source: FuelSource,
  onResult: (result: RequestResult) => void,
): Revalidate {
  const { session, prefs, book, requests } = stores;
  const running = new Map<string, RunningRequest>();
  /** The requests that a refusal or an outage stopped. The next tap carries on from there. */
  const interrupted = new Set<string>();

  const jobs = createRequestJobs(stores, source, (key) => {
    requests.setState(({ errors }) => ({ errors: withEntry(errors, key), backoff: null }));
  });

  function finish({ job: { key } }: RunningRequest, changes: Partial<RequestsState> = {}): void {
    running.delete(key);
    requests.setState(({ pending }) => ({ pending: withEntry(pending, key), ...changes }));
  }

  function cancel(request: RunningRequest): void {
    request.controller.abort();
    finish(request);
  }

  function isListContradicted(): boolean {
    const list = book.getState().lists.get(selectListKey(prefs.getState()));
    return list !== undefined && isContradicted(book.getState(), list, Date.now());
  }

  async function start(asked: Request, reason: RevalidateReason): Promise<void> {
    const request = { ...asked, controller: new AbortController() };
    const { target, job } = request;
    const { signal } = request.controller;
    const onProgress = (progress: Progress | null): void => {
      if (signal.aborted) return;
      requests.setState(({ pending }) => ({ pending: withEntry(pending, job.key, progress) }));
    };
    const backoffAtStart = requests.getState().backoff;
    const wasInterrupted = interrupted.delete(job.key);
    const tap = reason !== 'refresh' ? null : wasInterrupted ? 'retry' : 'refresh';
    running.set(job.key, request);
    onProgress(null);

    const error = await job.run({ signal, tap, onProgress }).catch((thrown: unknown) => {
      if (!signal.aborted) interrupted.add(job.key);
      return toFetchError(thrown, session.getState().isOnline);
    });
    if (signal.aborted) return;
    const { errors, backoff } = requests.getState();
    // Concurrent requests that fail lengthen the backoff only once.
    const startsWait = interrupted.has(job.key) && (!backoff || backoff === backoffAtStart);
    finish(request, {
      errors: withEntry(errors, job.key, error),
      backoff: error && startsWait ? backoffAfter(error, backoff, Date.now()) : backoff,
    });
    onResult({ target, error: error ?? null, isManual: request.isManual });
    if (!error && reason !== 'contradiction' && isListContradicted()) {
      revalidate('contradiction', ['list']);
    }
  }

  function shouldAsk(reason: RevalidateReason, { key, isFresh }: RequestJob): boolean {
    const { isOnline, isMapInFront } = session.getState();
    const { errors, backoff } = requests.getState();
    if (reason === 'refresh') return true;
    if (!isOnline || reason === 'clear') return false;
    if (reason === 'choice') return !isFresh;
    if (!isMapInFront || (isFresh && !errors.has(key))) return false;
    if (!backoff || !isBackingOff(backoff, Date.now())) return true;
    // The screen must still say why its prices are old or missing.
    requests.setState({ errors: withEntry(errors, key, backoff.error) });
    return false;
  }

  const revalidate: Revalidate = (reason, targets = ['list', 'station']) => {
    if (!session.getState().isReady) return;
    const chosenKey = reason === 'clear' ? '' : selectListKey(prefs.getState());
    for (const request of [...running.values()]) {
      if (request.target === 'list' && request.job.key !== chosenKey) cancel(request);
      else if (reason === 'reconnect') {
        cancel(request);
        // The station may have been closed, or a favourite deleted, since the request began.
        const job = jobs[request.target](reason);
        if (job?.key === request.job.key) void start({ ...request, job }, reason);
      }
    }

    for (const target of targets) {
      const job = jobs[target](reason);
      if (!job) continue;
      const isManual = reason === 'refresh';
      const joined = running.get(job.key);
      if (joined) joined.isManual ||= isManual;
      else if (shouldAsk(reason, job)) void start({ target, job, isManual }, reason);
    }
  };
  return revalidate;
}
