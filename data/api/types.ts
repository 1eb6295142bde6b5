import type { components } from './schema.generated';

export type ApiSchemas = components['schemas'];

export type Account = ApiSchemas['AccountResponse'];
