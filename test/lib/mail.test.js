import fc from 'fast-check';
import { buildMailDraft, buildMailtoUrl } from '@/lib/mail';

test('names the peer in the subject for the shared Lords address', () => {
  const { subject } = buildMailDraft(
    { name: 'Baroness May of Maidenhead' },
    'contactholmember@parliament.uk',
  );

  expect(subject).toContain('Baroness May of Maidenhead');
});

test('keeps any subject as text in a mailto URL', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (subject) => {
      const { searchParams } = new URL(buildMailtoUrl({ recipient: 'a@example.org', subject, body: '' }));
      expect(Object.fromEntries(searchParams)).toEqual({ subject, body: '' });
    }),
    { seed: 1, examples: [['a&bcc=b@example.org#c+d']] },
  );
});
