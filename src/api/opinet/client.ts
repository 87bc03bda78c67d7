import { create, isAxiosError } from 'axios';

import { SourceError, type SourceErrorKind } from '../fuelSource';
import { readEnvelope } from './replies';

const TIMEOUT_MS = 10_000;
/** A real reply is about 6 KB. */
const MAX_REPLY_BYTES = 1_000_000;

type OpinetAccess = { key: string; baseUrl: string; timeoutMs?: number };

/** Calls one endpoint and resolves to its unchecked rows. Rejects only with a SourceError. */
export type OpinetClient = (
  endpoint: 'lowTop10' | 'detailById' | 'areaCode',
  params: Record<string, string | number>,
  signal?: AbortSignal,
) => Promise<unknown[]>;

export function createOpinetClient(access: OpinetAccess): OpinetClient {
  const { key, baseUrl, timeoutMs = TIMEOUT_MS } = access;
  const http = create({
    baseURL: baseUrl,
    // Opinet has two kinds of key, and answers an empty list if one comes under the wrong name.
    params: { out: 'json', code: key, certkey: key },
    responseType: 'text',
    // In a browser, axios would first wait for a cookie that Opinet has no use for.
    withXSRFToken: false,
    // Phones send and keep cookies unless told not to.
    withCredentials: false,
  });
  let lastNonce = 0;

  return async (endpoint, params, signal) => {
    if (signal?.aborted) throw new SourceError('unreachable');
    const call = new AbortController();
    let stoppedAs: SourceErrorKind | undefined;
    const stop = (kind: SourceErrorKind): void => {
      stoppedAs = kind;
      call.abort();
    };
    const cancel = (): void => stop('unreachable');
    signal?.addEventListener('abort', cancel);
    // One deadline for the whole reply: axios's own lets a trickling body run on under Node.
    const deadline = setTimeout(() => stop('timeout'), timeoutMs);

    // Phones cache replies by address, which would show old prices under a new time. A no-cache
    // header would also bypass an owner's cache, which can instead ignore this parameter.
    lastNonce = Math.max(lastNonce + 1, Date.now());

    try {
      const { data } = await http.get<string>(`${endpoint}.do`, {
        params: { ...params, _: lastNonce },
        signal: call.signal,
        // Phones and browsers ignore axios's maxContentLength.
        onDownloadProgress: ({ loaded, total = 0 }) => {
          if (Math.max(loaded, total) > MAX_REPLY_BYTES) stop('oversized');
        },
      });
      if (data.length > MAX_REPLY_BYTES) throw new SourceError('oversized');
      return readEnvelope(data);
    } catch (error) {
      if (error instanceof SourceError) throw error;
      const wasAnswered = !isAxiosError(error) || error.response !== undefined;
      throw new SourceError(stoppedAs ?? (wasAnswered ? 'failed' : 'unreachable'));
    } finally {
      clearTimeout(deadline);
      signal?.removeEventListener('abort', cancel);
    }
  };
}
