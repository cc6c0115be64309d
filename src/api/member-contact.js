import * as v from 'valibot';
import { OptionalTextSchema, parseBody } from './schema';

const PARLIAMENTARY_OFFICE_TYPE_ID = 1;
const CONSTITUENCY_OFFICE_TYPE_ID = 4;

const EmailSchema = v.pipe(v.string(), v.rfcEmail());
const ContactSchema = v.object({
  value: v.array(v.object({ typeId: v.number(), email: OptionalTextSchema })),
});

/** Returns the parliamentary office's email address, else the constituency office's, else null. */
export function parseMemberEmail(body) {
  const contacts = parseBody(ContactSchema, body, 'Contact').value.filter(({ email }) =>
    v.is(EmailSchema, email),
  );
  const findEmail = (typeId) => contacts.find((contact) => contact.typeId === typeId)?.email;
  return findEmail(PARLIAMENTARY_OFFICE_TYPE_ID) ?? findEmail(CONSTITUENCY_OFFICE_TYPE_ID) ?? null;
}

export async function fetchMemberEmail(http, memberId, { signal } = {}) {
  return parseMemberEmail(await http.getJson('members', `/Members/${memberId}/Contact`, { signal }));
}
