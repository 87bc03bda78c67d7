import { safeParse, type GenericSchema } from 'valibot';

/** The entries that fit the schema, so that one bad entry never loses the others. */
export function parseEach<Entry>(
  schema: GenericSchema<unknown, Entry>,
  entries: readonly unknown[],
): Entry[] {
  return entries.flatMap((entry) => {
    const parsed = safeParse(schema, entry);
    return parsed.success ? [parsed.output] : [];
  });
}
