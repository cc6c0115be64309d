import * as v from 'valibot';
import { ApiError } from './api-error';

/** Returns the output of `schema` for `body`, or throws an ApiError of kind 'malformed'. */
export function parseBody(schema, body, responseName) {
  const result = v.safeParse(schema, body, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new ApiError(
    `${responseName} response is invalid at path=${v.getDotPath(issue) ?? '(root)'}, expected ${issue.expected ?? 'consistent fields'}`,
    { kind: 'malformed' },
  );
}

export const IdSchema = v.pipe(v.number(), v.integer());

export const CountSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

export const TextSchema = v.pipe(v.string(), v.trim(), v.nonEmpty());

/** A missing, null or blank string becomes null. */
export const OptionalTextSchema = v.pipe(
  v.nullish(v.string(), ''),
  v.transform((text) => text.trim() || null),
);

/** For a label that the service may leave null or blank. A missing key is still invalid. */
export function createLabelSchema(defaultLabel) {
  return v.pipe(
    v.nullable(v.string(), ''),
    v.transform((text) => text.replace(/\s+/g, ' ').trim() || defaultLabel),
  );
}

/** Parliament's timestamps are London wall-clock times with no offset, so the date is the first 10 characters. */
export const DateSchema = v.pipe(
  v.string(),
  v.transform((timestamp) => timestamp.slice(0, 10)),
  v.isoDate(),
);

export const OptionalDateSchema = v.nullish(DateSchema, null);

/** Six hexadecimal digits become '#rrggbb'; any other value becomes null. */
export const ColorSchema = v.pipe(
  v.nullish(v.string(), ''),
  v.transform((digits) => (/^[0-9a-f]{6}$/i.test(digits) ? `#${digits.toLowerCase()}` : null)),
);
