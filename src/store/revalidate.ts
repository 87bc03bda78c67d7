import type { FuelSource } from '@/api/fuelSource';
import { backoffAfter, isBackingOff } from '@/model/backoff';

import { toFetchError, type FetchError } from './fetchError';
import { createRequestJobs, type RequestJob, type RequestTarget } from './requestJobs';
import { selectListKey } from './selectors';
import type { Progress, RequestsState, Stores } from './stores';

/**
 * - `refresh`: a tap on Refresh or Retry. Always asks.
 * - `choice`: an area, fuel or station was chosen. Asks unless it is fresh.
 * - `resume`: the app or the map came back. Asks if stale or failed, unless backing off.
 * - `reconnect`: as `resume`, and calls that hung through the outage start again.
 * - `clear`: saved prices were cleared. Stops the list's request, and asks nothing.
 */
export type RevalidateReason = 'refresh' | 'choice' | 'resume' | 'reconnect' | 'clear';

export type Revalidate = (reason: RevalidateReason, targets?: readonly RequestTarget[]) => void;

export type RequestResult = { target: RequestTarget; error: FetchError | null; isManual: boolean };

type RunningRequest = {
  target: RequestTarget;
  job: RequestJob;
  isManual: boolean;
  controller: AbortController;
};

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
  const { session, prefs, requests } = stores;
  const running = new Map<string, RunningRequest>();
  /** The parts of a batch that a manual refresh has yet to fetch. Its retry skips the others. */
  const unrefreshed = new Set<string>();

  const jobs = createRequestJobs(stores, source, (key) => {
    unrefreshed.delete(key);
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

  async function start(target: RequestTarget, job: RequestJob, isManual: boolean): Promise<void> {
    const request = { target, job, isManual, controller: new AbortController() };
    const { signal } = request.controller;
    const onProgress = (progress: Progress | null): void => {
      if (signal.aborted) return;
      requests.setState(({ pending }) => ({ pending: withEntry(pending, job.key, progress) }));
    };
    const backoffAtStart = requests.getState().backoff;
    running.set(job.key, request);
    onProgress(null);

    const error = await job
      .run({ signal, mustRefetch: (key) => unrefreshed.has(key), onProgress })
      .then(
        () => undefined,
        (thrown: unknown) => toFetchError(thrown, session.getState().isOnline),
      );
    if (signal.aborted) return;
    const { errors, backoff } = requests.getState();
    if (!error) job.partKeys.forEach((key) => unrefreshed.delete(key));
    // Concurrent requests that fail lengthen the backoff only once.
    const isAlreadyCounted = backoff !== null && backoff !== backoffAtStart;
    finish(request, {
      errors: withEntry(errors, job.key, error),
      backoff: error && !isAlreadyCounted ? backoffAfter(error, backoff, Date.now()) : backoff,
    });
    onResult({ target, error: error ?? null, isManual: request.isManual });
    // A new list may have outdated the open station's detail.
    if (target === 'list' && !error) revalidate('resume', ['station']);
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
        const job = jobs[request.target]();
        if (job?.key === request.job.key) void start(request.target, job, request.isManual);
      }
    }

    for (const target of targets) {
      const job = jobs[target]();
      if (!job) continue;
      const isManual = reason === 'refresh';
      const joined = running.get(job.key);
      if (joined) joined.isManual ||= isManual;
      if (joined || !shouldAsk(reason, job)) continue;
      const isRetry = requests.getState().errors.has(job.key);
      if (isManual && !isRetry) job.partKeys.forEach((key) => unrefreshed.add(key));
      void start(target, job, isManual);
    }
  };
  return revalidate;
}
