import { safeParse, type GenericSchema } from 'valibot';

/** An array's entries that fit the schema, so that one bad entry never loses the others. */
export function parseEach<Entry>(schema: GenericSchema<unknown, Entry>, entries: unknown): Entry[] {
  return (Array.isArray(entries) ? entries : []).flatMap((entry) => {
    const parsed = safeParse(schema, entry);
    return parsed.success ? [parsed.output] : [];
  });
}
