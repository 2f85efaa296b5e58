import type { AccountErrorCode } from '@/domain/errors/accounts';

export const accounts = {
  timeZone: 'Time zone',
  welcome: {
    headline: 'Teach the lesson. It bills itself.',
    pitch: 'An endless whiteboard with your worksheets, a call and a calendar built in.',
    signIn: 'Sign in',
    join: 'Join with code',
    offline: 'Use offline',
    picture: {
      teacher: 'Maya',
      student: 'Leo',
      recorded: 'Lesson recorded',
      charge: '45 min · €30.00',
    },
  },
  otherWay: {
    SignUp: { question: 'New here?', action: 'Create an account' },
    SignIn: { question: 'Have an account?', action: 'Sign in instead' },
  },
  fields: {
    email: 'E-mail',
    password: 'Password',
    passwordHint: 'At least {{least}} characters.',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    name: 'Your name',
    role: 'I am a',
  },
  roles: { teacher: 'Teacher', parent: 'Parent', student: 'Student', admin: 'Admin' },
  roleHints: {
    teacher: 'Schedule lessons, teach on the board and keep the books.',
    parent: 'Follow your children’s lessons, reports and balance.',
    student: 'Join your lessons and keep your boards.',
  },
  signIn: {
    title: 'Sign in',
    submit: 'Sign in',
    forgot: 'Forgot password?',
    link: 'E-mail me a sign-in link',
  },
  signUp: {
    title: 'Create your account',
    submit: 'Create account',
    link: 'Sign up without a password',
  },
  newcomer: {
    title: 'Finish setting up',
    intro: 'You’re signed in as {{email}}.',
    submit: 'Continue',
  },
  sent: {
    title: 'Check your e-mail',
    signIn: 'We sent a link to {{email}}. It works once, within 15 minutes.',
    reset: 'We sent a link to {{email}}. Open it within 15 minutes to choose a new password.',
    toast: 'We sent a link to {{email}}.',
    again: 'Send it again',
    sentAgain: 'We sent a new link.',
    change: 'Use another address',
  },
  link: {
    titles: {
      signIn: 'Sign in to Chalkhour',
      confirm: 'Confirm your address',
      reset: 'Reset your password',
      contact: '{{invitedBy}} invited you',
      team: 'Teach with {{invitedBy}}',
    },
    actions: {
      signIn: 'Sign in',
      confirm: 'Confirm address',
      reset: 'Continue',
      contact: 'Accept invitation',
      team: 'Accept invitation',
    },
    intro: 'This link is for {{email}}.',
    switching: 'You’re signed in as {{email}}. Carrying on signs that account out.',
    unconfirmed:
      'This address has an account that was never confirmed. Enter its password to show that it is yours.',
    noPassword: 'I don’t know the password',
    notMine: 'I didn’t create this account',
    disowning:
      'The unconfirmed account and all that it holds will be deleted, and you start afresh.',
    keepAccount: 'Keep that account',
    unusable: 'This link can’t be used',
    toSignIn: 'Go to sign-in',
    leave: 'Go to Chalkhour',
    openApp: 'Open in the app',
  },
  password: {
    title: 'Choose a password',
    intro: 'You’re signed in. With a password you needn’t wait for a link next time.',
    submit: 'Save password',
    skip: 'Not now',
    saved: 'Your password is saved.',
  },
  confirmAddress: 'Confirm your address with the link that we sent to {{email}}.',
  settings: {
    title: 'Settings',
    profile: 'Profile',
    zoneHint: 'Every lesson is shown to you in this zone.',
    save: 'Save changes',
    saved: 'Your profile is saved.',
    lessons: 'Lessons',
    account: 'Account',
    password: 'Change password',
    passwordHint: 'We e-mail you a link to choose a new one.',
    download: 'Download my data',
    downloadHint: 'Your profile, people, lessons, records and payments in one file.',
    dataFile: 'My Chalkhour data',
    signOutHint: 'Local projects stay on this device.',
    delete: 'Delete my account',
    deleteHint: 'This cannot be undone.',
  },
  deletion: {
    title: 'Delete your account?',
    teacher:
      'Your login is deleted for good, with the boards, templates and students of your own practice. A centre that you teach at keeps its own.',
    family:
      'Your login is deleted for good, and your name and address are removed from your tutors’ lists.',
    ledgers: 'Records of past charges and payments stay, without your name.',
    confirm: 'Type your e-mail address to confirm',
    submit: 'Delete my account',
    done: 'Your account is deleted.',
  },
} as const;

export const accountsErrors: Record<AccountErrorCode, string> = {
  wrongCredentials: 'That e-mail address and password don’t match.',
  emailTaken:
    'This address can’t be used for a new account. If it is yours, sign in or ask for a link by e-mail.',
  shortPassword: 'Use at least 8 characters.',
  accountDisabled: 'This account has been switched off.',
  signInAgain: 'You signed in too long ago to do this. Ask for a new link and try again.',
  linkInvalid: 'This link isn’t right. Check that you copied all of it, or ask for a new one.',
  linkUsed: 'This link has already been used. Each one works only once.',
  linkExpired: 'This link has expired. Ask for a new one.',
  invitationExpired: 'This invitation has expired. Ask its sender for a new one.',
  invitationWithdrawn: 'This invitation was withdrawn, or replaced by a newer one.',
  invitationForOtherRole:
    'This invitation is for a {{invited}}, but this address has a {{actual}} account. Ask for an invitation to another address.',
  mailFailed: 'The e-mail couldn’t be sent. Check the address, or try again in a few minutes.',
  notYourAddress: 'That isn’t the address of this account.',
  centreNeedsAdmin:
    'You are the only admin of {{centre}}. Make another teacher an admin, or remove the other teachers, first.',
  lessonStillLive: 'One of your lessons is still live. End it first.',
  contactNeedsEmail: 'Add an e-mail address first.',
  contactHasLogin: 'This person already has a login.',
  adminsManageFamilies:
    'Only an admin can change a student’s parent or package, or a parent’s details.',
  wrapUpTooEarly: 'A lesson can be wrapped up once it has ended.',
  pagesTooLarge: 'Today’s pages are too large to e-mail.',
};
