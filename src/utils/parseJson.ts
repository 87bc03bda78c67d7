import * as v from 'valibot';

const Json = v.fallback(v.pipe(v.string(), v.parseJson()), undefined);

/** Undefined where the text is missing or is not JSON. */
export const parseJson = (text: string | null | undefined): unknown => v.parse(Json, text);
