import * as v from 'valibot';

/** A stored record is one line of JSON metadata, then the JSON payload. Eviction parses only the first line. */

const FORMAT_VERSION = 1;

const HeaderSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    version: v.literal(FORMAT_VERSION),
    savedAtMs: v.number(),
    payloadLength: v.number(),
    byteCount: v.number(),
    isPinned: v.boolean(),
  }),
);
const PayloadSchema = v.pipe(v.string(), v.parseJson());

// An upper bound for the header line and the storage key, so that byteCount covers the whole entry.
const OVERHEAD_BYTE_COUNT = 256;

export function encodeRecord(value, { savedAtMs, isPinned }) {
  const payload = JSON.stringify(value);
  const byteCount = new TextEncoder().encode(payload).length + OVERHEAD_BYTE_COUNT;
  const header = { version: FORMAT_VERSION, savedAtMs, payloadLength: payload.length, byteCount, isPinned };
  return { header, text: `${JSON.stringify(header)}\n${payload}` };
}

/** Returns the header of `text`, or null when `text` is corrupt or truncated. */
export function decodeHeader(text) {
  const payloadIndex = text.indexOf('\n') + 1;
  const { success, output } = v.safeParse(HeaderSchema, text.slice(0, payloadIndex));
  return success && output.payloadLength === text.length - payloadIndex ? output : null;
}

/** Returns `{ value, savedAtMs }`, or null when `text` is corrupt or truncated. */
export function decodeRecord(text) {
  const header = decodeHeader(text);
  if (!header) return null;
  const { success, output } = v.safeParse(PayloadSchema, text.slice(-header.payloadLength));
  return success ? { value: output, savedAtMs: header.savedAtMs } : null;
}
