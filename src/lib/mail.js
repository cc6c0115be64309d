/** The address that many peers share. Its staff forward each message by the name in the subject. */
const SHARED_LORDS_ADDRESS = 'contactholmember@parliament.uk';

/** Returns the `{ recipient, subject, body }` of a new message to `member`. */
export function buildMailDraft(member, email) {
  const isShared = email.toLowerCase() === SHARED_LORDS_ADDRESS;
  return {
    recipient: email,
    subject: isShared ? `For the attention of ${member.name}` : '',
    body: `Dear ${member.name.replace(/^The /, '')},\n\n`,
  };
}

/** Encodes a draft as RFC 6068 requires: percent-encoded fields, with CRLF line breaks. */
export function buildMailtoUrl({ recipient, subject, body }) {
  const address = recipient.split('@').map(encodeURIComponent).join('@');
  const encodedBody = encodeURIComponent(body.replace(/\n/g, '\r\n'));
  return `mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
}
