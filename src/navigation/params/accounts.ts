export type AccountParams = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  EmailLink: { code?: string } | undefined;
  Contact: { contactId: string };
};
