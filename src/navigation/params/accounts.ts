export type AccountParams = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  EmailLink: { code?: string } | undefined;
  Child: { studentId: string };
  Contact: { contactId: string };
};
