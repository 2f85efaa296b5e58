import { createHash } from 'node:crypto';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { previewLink, redeemLink, requestLink } from '@/domain/accounts/contracts';
import { MINUTE_MS } from '@/domain/time';
import { profileOf } from '@/services/api/session.api';
import { adminAuth, adminDb } from '../../../dev/node/admin';
import { clientWithToken, createClient, createPerson } from '../../../dev/node/client';
import { mailTo, setMailOutage } from '../../support/mail';
import { mailedLink, newAddress } from '../../support/people';

const newProfile = { role: 'parent', displayName: 'Grace', timezone: 'Europe/London' };
const visitor = createClient();

const stored = (code) =>
  adminDb.doc(`emailLinks/${createHash('sha256').update(code).digest('hex')}`);
const ask = (email, purpose = 'signIn') => visitor.call(requestLink, { purpose, email });
const failureOf = (call) =>
  call.then(
    () => null,
    (error) => error.code,
  );

async function codeFor(email, purpose?) {
  await ask(email, purpose);
  return (await mailedLink(email)).code;
}

test('a link signs up a new address with its role, confirmed', async () => {
  const email = newAddress();
  await visitor.call(requestLink, {
    purpose: 'signIn',
    email: ` ${email.toUpperCase()} `,
    suggested: { role: 'parent' },
  });
  const { code } = await mailedLink(email);
  expect(await visitor.call(previewLink, { code })).toMatchObject({
    email,
    account: 'none',
    suggested: { role: 'parent' },
  });

  const parent = await clientWithToken(
    (await visitor.call(redeemLink, { code, newProfile })).token,
  );
  expect(parent.auth.currentUser).toMatchObject({ email, emailVerified: true });
  expect(await parent.database.get(profileOf(parent.uid))).toMatchObject(newProfile);
});

test('a link is stored hashed, lasts 15 minutes, and survives being looked at', async () => {
  const teacher = await createPerson('teacher');
  const code = await codeFor(teacher.email);
  const link = (await stored(code).get()).data();
  expect(JSON.stringify(link)).not.toContain(code);
  expect(link.expiresAt.toMillis() - link.sentAt.toMillis()).toBe(15 * MINUTE_MS);

  await visitor.call(previewLink, { code });
  const { token, offerPassword } = await visitor.call(redeemLink, {
    code,
    newProfile,
    disown: true,
  });
  const again = await clientWithToken(token);
  expect([again.uid, offerPassword]).toEqual([teacher.uid, false]);
  expect(await again.database.get(profileOf(teacher.uid))).toMatchObject({ role: 'teacher' });
});

test('of two taps at once, one signs in and the other hears that the link is used', async () => {
  const code = await codeFor((await createPerson('student')).email);
  const taps = [1, 2].map(() => failureOf(visitor.call(redeemLink, { code })));
  expect(new Set(await Promise.all(taps))).toEqual(new Set([null, 'linkUsed']));
});

test('expired and wrong links each say so', async () => {
  const code = await codeFor(newAddress());
  await stored(code).update({ expiresAt: new Date() });
  expect(await failureOf(visitor.call(redeemLink, { code, newProfile }))).toBe('linkExpired');
  for (const wrong of ['0'.repeat(32), code.slice(1), '', '../profiles/x', 7]) {
    expect(await failureOf(visitor.call(previewLink, { code: wrong }))).toBe('linkInvalid');
  }
});

test.each(['signIn', 'reset'])(
  'asking for a %s link reveals nothing of an address',
  async (purpose) => {
    const [known, unknown] = [(await createPerson('parent')).email, newAddress()];
    expect(await ask(known, purpose)).toEqual(await ask(unknown, purpose));
    const wording = async (email) =>
      (await mailTo(email)).map(({ text }) => text.replace(/link\/\w+/, ''));
    expect(await wording(known)).toEqual(await wording(unknown));
  },
);

test('sends are throttled, but not those that the mail server failed', async () => {
  const email = newAddress();
  await setMailOutage(email, true);
  expect(await failureOf(ask(email))).toBe('mailFailed');
  await setMailOutage(email, false);
  for (let sent = 0; sent < 5; sent += 1) await ask(email);
  expect(await failureOf(ask(email))).toBe('tooManyAttempts');
  expect(await mailTo(email)).toHaveLength(5);
});

test('confirming while signed in keeps the password', async () => {
  const teacher = await createPerson('teacher', { emailVerified: false });
  const code = await codeFor(teacher.email, 'confirm');
  expect(await teacher.call(redeemLink, { code })).toMatchObject({ offerPassword: false });
  expect(await adminAuth.getUser(teacher.uid)).toMatchObject({ emailVerified: true });
  await signInWithEmailAndPassword(createClient().auth, teacher.email, teacher.password);
});
