import axios, { type AxiosInstance } from 'axios';

import type { Account, ApiSchemas } from '@data/api/types';

export interface AccountSeed {
  /** The default is a unique address. */
  email?: string;
  plan?: Account['plan'];
  hasHousehold?: boolean;
  usedMegabytes?: number;
}

/** The development server's /dev routes. */
export class DevApi {
  private readonly http: AxiosInstance;

  constructor(readonly url: string) {
    this.http = axios.create({ baseURL: `${url}/dev` });
  }

  /** Creates an account, and a session for it. */
  async createAccount(
    seed: AccountSeed = {},
  ): Promise<ApiSchemas['SignInResponse']> {
    return (await this.http.post('/accounts', seed)).data;
  }

  async getSignInCode(email: string): Promise<string> {
    const response = await this.http.get('/sign-in-code', {
      params: { email },
    });
    return response.data.code;
  }

  async setPlan({ userId }: Account, plan: Account['plan']): Promise<void> {
    await this.http.put(`/accounts/${userId}/plan`, { plan });
  }

  async backUpAccount({ userId }: Account): Promise<void> {
    await this.http.post(`/accounts/${userId}/backup`);
  }

  /** Returns the account to its last backup, and starts a new epoch. */
  async restoreAccount({ userId }: Account): Promise<void> {
    await this.http.post(`/accounts/${userId}/restore`);
  }

  /** Purges every deleted record, as the server does after 30 days. */
  async purgeDeletedRecords({ userId }: Account): Promise<void> {
    await this.http.post(`/accounts/${userId}/purge`);
  }
}
