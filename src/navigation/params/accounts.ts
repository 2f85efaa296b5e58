export type AccountParams = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  Contact: { contactId: string };
};
