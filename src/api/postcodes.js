import * as v from 'valibot';
import { isNotFoundError } from './api-error';
import { parseBody } from './schema';

/** The pseudo-codes of the Channel Islands and the Isle of Man. */
const CROWN_DEPENDENCY_CODES = ['L99999999', 'M99999999'];

const PostcodeSchema = v.object({
  result: v.object({ codes: v.object({ parliamentary_constituency: v.nullable(v.string()) }) }),
});

/** Returns `{ onsCode, isCrownDependency }`; onsCode is null when the postcode has no constituency. */
export function parsePostcodeArea(body) {
  const code = parseBody(PostcodeSchema, body, 'Postcode').result.codes.parliamentary_constituency;
  const isCrownDependency = CROWN_DEPENDENCY_CODES.includes(code);
  return { onsCode: isCrownDependency ? null : code, isCrownDependency };
}

export async function fetchPostcodeArea(http, postcode) {
  try {
    return parsePostcodeArea(await http.getJson('postcodes', `/postcodes/${encodeURIComponent(postcode)}`));
  } catch (error) {
    if (isNotFoundError(error)) return { onsCode: null, isCrownDependency: false };
    throw error;
  }
}
