export const PASSWORD = 'chalkhour';

export const LOGINS = {
  teacher: { email: 'teacher@chalkhour.test', name: 'Maya Lindqvist', about: 'independent tutor' },
  student: { email: 'student@chalkhour.test', name: 'Leo Okafor', about: 'her student' },
  parent: { email: 'parent@chalkhour.test', name: 'Grace Okafor', about: 'parent of two' },
  admin: { email: 'admin@chalkhour.test', name: 'Daniel Reyes', about: 'admin of a centre' },
  staff: { email: 'staff@chalkhour.test', name: 'Priya Nair', about: 'teacher at the centre' },
};
