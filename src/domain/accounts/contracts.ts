import * as z from 'zod';
import { contract } from '../contract';
import { emailAddress } from '../fields';
import { linkCode, linkPurpose, ownLinkPurpose } from './links';
import { profileChoices } from './profile';

export const createProfile = contract({
  name: 'createProfile',
  audience: 'account',
  input: profileChoices,
  output: z.null(),
});

export const profileDetails = profileChoices.omit({ role: true });

export const updateProfile = contract({
  name: 'updateProfile',
  audience: 'account',
  input: profileDetails.extend({ reminders: z.boolean() }).partial(),
  output: z.null(),
});

/** What a link proposes for the profile, should its address have none. */
export const suggestedProfile = profileChoices.omit({ timezone: true }).partial();

/** Does the same for every address, so it tells nobody which of them have accounts. */
export const requestLink = contract({
  name: 'requestLink',
  audience: 'anyone',
  input: z.object({
    purpose: ownLinkPurpose,
    email: emailAddress,
    suggested: suggestedProfile.default({}),
  }),
  output: z.null(),
});

/** Says what a link would do, and does not use it up. */
export const previewLink = contract({
  name: 'previewLink',
  audience: 'anyone',
  input: z.object({ code: linkCode }),
  output: z.object({
    purpose: linkPurpose,
    email: z.string(),
    invitedBy: z.string().nullable(),
    account: z.enum(['none', 'unconfirmed', 'confirmed']),
    suggested: suggestedProfile,
  }),
});

export type LinkPreview = z.output<typeof previewLink.output>;

export const redeemLink = contract({
  name: 'redeemLink',
  audience: 'anyone',
  input: z.object({
    code: linkCode,
    /** Needed when the address has no account, or when its account is disowned. */
    newProfile: profileChoices.optional(),
    /** Someone else registered this address: erase their unconfirmed account. */
    disown: z.boolean().default(false),
  }),
  output: z.object({ token: z.string(), offerPassword: z.boolean() }),
});

/** The person types their address, which shows that they mean it. */
export const deleteMyAccount = contract({
  name: 'deleteMyAccount',
  audience: 'account',
  input: z.object({ email: emailAddress }),
  output: z.null(),
});
