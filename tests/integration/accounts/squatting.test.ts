import { signInWithEmailAndPassword } from 'firebase/auth';
import { redeemLink, updateProfile } from '@/domain/accounts/contracts';
import { inviteTeacher } from '@/domain/organisation/contracts';
import { contactById, familyContacts } from '@/services/api/people.api';
import { practiceById, profileOf } from '@/services/api/session.api';
import { adminAuth } from '../../../dev/node/admin';
import { clientWithToken, createClient, createPerson } from '../../../dev/node/client';
import { createCentre } from '../../support/organisation';
import {
  addParent,
  addStudent,
  inviteContact,
  mailedLink,
  storedContact,
} from '../../support/people';

const refused = { code: 'notAllowed' };

async function redeemAsOwner(input) {
  const { token, offerPassword } = await createClient().call(redeemLink, input);
  return { ...(await clientWithToken(token)), offerPassword };
}

async function inviteFamilyAt(email) {
  const teacher = await createPerson('teacher');
  const parent = await addParent(teacher);
  const child = await addStudent(teacher, { parentId: parent.id });
  return { parent, child, ...(await inviteContact(teacher, parent, email)) };
}

describe('someone who registers another person’s address first', () => {
  test('is linked to nothing, and loses the login when its owner accepts', async () => {
    const squatter = await createPerson('parent', { emailVerified: false });
    const { parent, child, code } = await inviteFamilyAt(squatter.email);
    expect(await storedContact(parent.id)).toMatchObject({ userId: null, viewerIds: [] });

    const acceptedAt = Math.floor(Date.now() / 1000) * 1000;
    const owner = await redeemAsOwner({ code });
    expect(owner.offerPassword).toBe(true);
    expect(await owner.database.list(familyContacts(owner.uid))).toHaveLength(2);

    const { tokensValidAfterTime } = await adminAuth.getUser(squatter.uid);
    expect(Date.parse(tokensValidAfterTime)).toBeGreaterThanOrEqual(acceptedAt);
    await expect(squatter.database.get(contactById(child.id))).rejects.toMatchObject(refused);
    await expect(squatter.database.get(profileOf(owner.uid))).rejects.toMatchObject(refused);
    await expect(squatter.call(updateProfile, { displayName: 'Mine' })).rejects.toMatchObject({
      code: 'signInRequired',
    });
    await expect(
      signInWithEmailAndPassword(createClient().auth, squatter.email, squatter.password),
    ).rejects.toThrow();
  });

  test('cannot follow its owner into a centre with a token from before', async () => {
    const [admin, squatter] = await Promise.all([
      createCentre(),
      createPerson('teacher', { emailVerified: false }),
    ]);
    await admin.call(inviteTeacher, { practiceId: admin.practiceId, email: squatter.email });
    const owner = await redeemAsOwner(await mailedLink(squatter.email));

    const centre = practiceById(admin.practiceId);
    expect(await owner.database.get(centre)).toMatchObject({ isCentre: true });
    await expect(squatter.database.get(centre)).rejects.toMatchObject(refused);
  });

  test('cannot block an invitation by choosing another role', async () => {
    const squatter = await createPerson('teacher', { emailVerified: false });
    const { child, code } = await inviteFamilyAt(squatter.email);
    await expect(redeemAsOwner({ code })).rejects.toMatchObject({ code: 'invitationForOtherRole' });

    const newProfile = { role: 'parent', displayName: 'Grace', timezone: 'Europe/London' };
    const owner = await redeemAsOwner({ code, newProfile, disown: true });
    expect((await storedContact(child.id)).viewerIds).toEqual([owner.uid]);
    await expect(adminAuth.getUser(squatter.uid)).rejects.toThrow();
  });
});
