import * as v from 'valibot';

import { BACKOFF_ERRORS, type Backoff } from '@/model/backoff';

import { Json, StoredTimestamp } from './schemas';

export const BACKOFF_KEY = 'backoff/2';

const StoredBackoff = v.object({
  error: v.picklist(BACKOFF_ERRORS),
  at: StoredTimestamp,
  failures: v.number(),
});

export function decodeBackoff(text: string | null | undefined): Backoff | null {
  const parsed = v.safeParse(StoredBackoff, v.parse(Json, text));
  return parsed.success ? parsed.output : null;
}
