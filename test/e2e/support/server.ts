import { DevApi } from '@dev/sync/DevApi';

import { API_URL } from './addresses';

export const devApi = new DevApi(API_URL);
