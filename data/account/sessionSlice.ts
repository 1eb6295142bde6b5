import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Account } from '@data/api/types';

export type SessionState =
  | { status: 'signedIn'; account: Account }
  | {
      /** `expired`: the server ended the session. The local data stays. */
      status: 'loading' | 'signedOut' | 'expired';
      account: null;
    };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { status: 'loading', account: null } as SessionState,
  reducers: {
    setAccount: (_, { payload }: PayloadAction<Account>): SessionState => ({
      status: 'signedIn',
      account: payload,
    }),
    endSession: (
      _,
      { payload }: PayloadAction<'signedOut' | 'expired'>,
    ): SessionState => ({ status: payload, account: null }),
  },
});

export const { setAccount, endSession } = sessionSlice.actions;
