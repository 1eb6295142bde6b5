import axios from 'axios';

import type { components } from '@data/api/schema.generated';

import { API_URL } from './addresses';

interface AccountSeed {
  plan?: 'free' | 'plus';
  hasHousehold?: boolean;
  usedMegabytes?: number;
}

/** Creates an account with a unique email address, so that tests can run in parallel. */
export async function createAccount(seed: AccountSeed = {}) {
  const response = await axios.post<components['schemas']['SignInResponse']>(
    `${API_URL}/dev/accounts`,
    seed,
  );
  return response.data;
}

/** Returns the latest code mailed to `email`. Call it when the app asks for the code. */
export async function getSignInCode(email: string) {
  const response = await axios.get<{ code: string }>(
    `${API_URL}/dev/sign-in-code`,
    { params: { email } },
  );
  return response.data.code;
}
