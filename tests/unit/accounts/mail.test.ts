import fc from 'fast-check';
import { layOut } from '../../../functions/src/mail/layout';

const mailSaying = (text) =>
  layOut({
    to: 'grace@example.com',
    subject: text,
    blocks: [text, { title: text, text }, { facts: [[text, text]] }, false],
    action: { label: text, url: text },
    footnote: text,
  });

const structureOf = (html) => html.replace(/href="[^"]*"/, '').match(/<[^>]*>/g);

test('whatever people type stays text in a mail', () => {
  const typed = fc.string({
    minLength: 1,
    unit: fc.constantFrom(...'<>"&\'/ a', '<script>', '&lt;'),
  });
  fc.assert(
    fc.property(typed, (text) => {
      const mail = mailSaying(text);
      expect(structureOf(mail.html)).toEqual(structureOf(mailSaying('plain').html));
      expect(mail.text).toContain(text);
    }),
    { seed: 1 },
  );
});

test('line breaks survive in both parts', () => {
  const { html, text } = mailSaying('one\ntwo');
  expect(html).toContain('one<br>two');
  expect(text).toContain('one\ntwo');
});
