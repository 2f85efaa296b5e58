import type { OrganisationErrorCode } from '@/domain/errors/organisation';

export const organisation = {
  found: {
    title: 'Run a tutoring centre',
    message:
      'Turn your practice into an organisation. You become its admin, keep your students and carry on teaching.',
    action: 'Create organisation',
    invited: 'Joining someone else’s centre? Open the link in their invitation e-mail.',
  },
  benefits: {
    team: 'Invite teachers, and give each their own students',
    rates: 'Set hourly and per-lesson rates for the whole team',
    calendar: 'Schedule for anyone, and hand lessons to cover teachers',
    money: 'Read every lesson and each month’s takings by teacher',
  },
  centre: {
    edit: 'Edit organisation',
    name: 'Organisation name',
    timezoneHint: 'Monthly summaries are cut at midnight in this zone.',
  },
  tools: {
    title: 'Team tools',
    Team: { title: 'Team', about: 'Invite teachers, make admins and set their rates' },
    Calendar: { title: 'Team calendar', about: 'Schedule for anyone, and arrange cover' },
    People: { title: 'Students & Parents', about: 'Assign students to teachers' },
    Packages: { title: 'Rate packages', about: 'Hourly and per-lesson rates' },
    History: { title: 'History', about: 'Every lesson, across teachers' },
    Transactions: { title: 'Transactions', about: 'Summaries by month and teacher' },
  },
  plan: {
    title: 'Plan',
    name: 'Organisation plan',
    details: 'Plan details',
    includes: 'What it includes',
    alwaysFree:
      'Whatever the plan’s status, lessons go ahead, families see their records, and you manage the students whom you teach.',
    manage: 'Manage plan',
    start: 'Start the plan',
    check: 'Check status',
    checked: 'Plan status: {{status}}',
    status: { free: 'Not started', active: 'Active', past_due: 'Past due', cancelled: 'Cancelled' },
    about: {
      free: 'Start the plan to invite teachers and open the team tools.',
      active: 'All team tools are open.',
      past_due:
        'A payment for the plan is overdue, so the team tools are read-only until it is settled.',
      cancelled:
        'The plan is cancelled, so the team tools are hidden. Nothing is lost: reactivate it and everything is back.',
    },
  },
  adminsOnly: {
    title: 'For organisation admins',
    message: 'Only the admin of a tutoring centre can open this.',
  },
  team: {
    title: 'Team',
    count_one: '{{count}} teacher',
    count_other: '{{count}} teachers',
    you: '{{name}} (you)',
    admin: 'Admin',
    alone: {
      title: 'It’s just you so far',
      message: 'Invite a teacher by e-mail. They will see only the students whom you give them.',
    },
    setRate: 'Assign rate package',
    makeAdmin: 'Make admin',
    makeAdminTitle: 'Make {{name}} an admin?',
    makeAdminMessage:
      'Admins see every student, lesson and balance, and can change the team and the plan.',
    makeTeacher: 'Remove admin rights',
    makeTeacherTitle: 'Remove admin rights from {{name}}?',
    makeTeacherMessage:
      'A teacher sees only their own students and lessons. The centre’s invite codes close to new people, since an admin can read them all.',
    remove: 'Remove from team',
    removeTitle: 'Remove {{name}}?',
    removeMessage:
      'They lose access at once. Invite codes that they made stop working, and others that they could see let nobody new in. Their students, boards and records stay with the centre; hand their coming lessons to another teacher in the calendar.',
    changed: 'Team updated',
  },
  invite: {
    action: 'Invite teacher',
    email: 'E-mail',
    hint: 'They get a link to join, and keep their private practice apart from the centre.',
    send: 'Send invitation',
    sent: 'Invitation sent to {{email}}',
    pending: 'Invited',
    expires: 'Expires {{date}}',
    expired: 'Expired',
    resend: 'Resend',
    withdraw: 'Withdraw',
    withdrawn: 'Invitation withdrawn',
  },
  membership: {
    title: 'You teach at {{name}}',
    message:
      'The centre’s admins set the rates and take the payments. You see your own students and lessons.',
    leave: 'Leave organisation',
    leaveTitle: 'Leave {{name}}?',
    left: 'You have left {{name}}',
    leaveMessage:
      'You lose access to its students, boards and records, including those that you created.',
  },
  switcher: {
    label: 'Working in',
    private: 'My private practice',
  },
} as const;

export const organisationErrors: Record<OrganisationErrorCode, string> = {
  planInactive: 'This needs an active Organisation plan.',
  lastAdmin: 'An organisation needs an admin. Make someone else an admin first.',
  confirmBeforeInviting: 'Confirm your own e-mail address first, with the link that we sent you.',
  alreadyOnTeam: 'Someone with this address is already on the team.',
  teamNeedsTeacherAccount: 'Only a teacher’s account can join a team.',
};
