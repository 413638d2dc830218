import {z} from 'zod';

/** Raise this, and migrate in `parseRecord`, when a stored shape changes incompatibly. */
const RECORD_VERSION = 1;

const envelopeSchema = z.object({
  version: z.literal(RECORD_VERSION),
  data: z.unknown(),
});

export const serializeRecord = (data: unknown): string =>
  JSON.stringify({version: RECORD_VERSION, data});

/** Returns undefined when `text` is missing, truncated or does not match `schema`. */
export const parseRecord = <Data>(
  text: string | null,
  schema: z.ZodType<Data>,
): Data | undefined => {
  if (text === null) {
    return undefined;
  }
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    return undefined;
  }
};
