export type AccountRoutes = {
  SignIn: undefined;
  Account: undefined;
  FreeUpSpace: undefined;
  DeleteAccount: undefined;
};

export type AccountResults = {
  SignIn: 'signedIn';
};
