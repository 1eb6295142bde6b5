export type AccountRoutes = {
  SignIn: undefined;
  Account: undefined;
  FreeUpSpace: undefined;
  DeleteAccount: undefined;
  Conflict: { thingId: string };
};

export type AccountResults = {
  SignIn: 'signedIn';
};
