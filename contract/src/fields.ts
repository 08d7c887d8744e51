import { z } from 'zod';
import { idSchema } from './ids';
import { LIMITS } from './limits';

// PostgreSQL stores neither NUL nor unpaired surrogates. The `u` flag skips valid pairs.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

/** The base of every free-text input. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => removeUnstorableCharacters(text) === text, {
      message: 'Text must not contain NUL or unpaired surrogates',
    });
}

export const nameSchema = createTextSchema(LIMITS.nameLength).min(1);
export const titleSchema = createTextSchema(LIMITS.titleLength).min(1);
export const descriptionSchema = createTextSchema(LIMITS.descriptionLength);
export const searchSchema = createTextSchema(LIMITS.searchLength);
export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const clientKeySchema = z.string().regex(/^[\x20-\x7e]{1,128}$/);

const hasSupportedYear = (value: string) => value >= '1970' && value < '2200';
const YEAR_MESSAGE = 'Year must be between 1970 and 2199';

/** A calendar date, which reads the same in every time zone. */
export const dateSchema = z.iso.date().refine(hasSupportedYear, YEAR_MESSAGE);

/** An instant with any offset, normalised to UTC so that instants compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine(hasSupportedYear, YEAR_MESSAGE)
  .transform((value) => new Date(value).toISOString());

/** An instant in a response. */
export const timestampSchema = z.iso.datetime();

export const personIdsSchema = z
  .array(idSchema)
  .max(LIMITS.peoplePerRecord)
  .overwrite((ids) => [...new Set(ids)].sort());

/** The record version that an edit of long text was based on. */
export const baseVersionSchema = z.int32().positive().optional();

export const idParamsSchema = z.object({ id: idSchema });
export const noContentSchema = z.void();
export const binarySchema = z.custom<Blob>();
