import type { Message } from '../mail/message';
import type { LinkRequest } from './storedLink';

function wordingOf({ grant, invitedBy, suggested }: LinkRequest) {
  switch (grant.purpose) {
    case 'signIn':
      return {
        subject: 'Sign in to Chalkhour',
        text: 'Here is the link that you asked for. It works once, within 15 minutes.',
        label: 'Sign in',
      };
    case 'confirm':
      return {
        subject: 'Confirm your address',
        text: 'Welcome to Chalkhour. Confirm that this address is yours, so that you can always get back into your account. The link works for a day.',
        label: 'Confirm address',
      };
    case 'reset':
      return {
        subject: 'Reset your Chalkhour password',
        text: 'Use this link to choose a new password. It works once, within 15 minutes.',
        label: 'Choose a password',
      };
    case 'contact':
      return {
        subject: `${invitedBy} invited you to Chalkhour`,
        text:
          suggested.role === 'parent'
            ? 'See your family’s lessons, homework, reports and balance in one place, and hear when a lesson is booked or moved. The invitation is open for a week.'
            : 'See your lessons and homework, join with one tap, and keep every board that you worked on. The invitation is open for a week.',
        label: 'Accept invitation',
      };
    case 'team':
      return {
        subject: `${invitedBy} invited you to teach on Chalkhour`,
        text: 'Join the team to teach its students. Any students of your own stay private. The invitation is open for a week.',
        label: 'Accept invitation',
      };
  }
}

export function linkMail(request: LinkRequest, url: string): Message {
  const { subject, text, label } = wordingOf(request);
  return {
    to: request.email,
    subject,
    blocks: [text],
    action: { label, url },
    footnote:
      'The link signs you in, so don’t pass it on. If you weren’t expecting it, you can ignore this e-mail.',
  };
}
