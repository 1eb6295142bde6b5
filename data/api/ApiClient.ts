import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';

import type { UploadPart } from '@data/files/FileStore';

import { convertRequestError, OfflineError } from './ApiError';
import type { Account, ApiSchemas } from './types';

const REQUEST_TIMEOUT_MS = 30_000;

interface ApiOptions {
  /** The server's absolute address, without a trailing slash. */
  apiUrl: string;
  /** Null before sign-in, and in the web app, whose token is in a cookie. */
  token: string | null;
  /** No request is sent while this returns false. */
  isConnected(): boolean;
  /** Replaces the platform's HTTP transport. */
  adapter?: AxiosAdapter;
}

/** The server's routes. Each method rejects with OfflineError or ApiError. */
export class ApiClient {
  readonly headers: Record<string, string>;
  private readonly controllers = new Set<AbortController>();

  constructor(readonly options: ApiOptions) {
    this.headers = options.token
      ? { Authorization: `Bearer ${options.token}` }
      : {};
  }

  requestCode(data: ApiSchemas['CodeRequest']): Promise<void> {
    return this.sendRequest({ method: 'POST', url: '/auth/code', data });
  }

  signIn(
    data: ApiSchemas['SignInRequest'],
  ): Promise<ApiSchemas['SignInResponse']> {
    return this.sendRequest({ method: 'POST', url: '/auth/session', data });
  }

  signOut(): Promise<void> {
    return this.sendRequest({ method: 'DELETE', url: '/auth/session' });
  }

  getAccount(): Promise<Account> {
    return this.sendRequest({ url: '/account' });
  }

  deleteAccount(): Promise<void> {
    return this.sendRequest({ method: 'DELETE', url: '/account' });
  }

  verifyPurchase(data: ApiSchemas['PurchaseRequest']): Promise<Account> {
    return this.sendRequest({
      method: 'POST',
      url: '/billing/purchases',
      data,
    });
  }

  pushChanges(
    data: ApiSchemas['PushRequest'],
  ): Promise<ApiSchemas['PushResponse']> {
    return this.sendRequest({ method: 'POST', url: '/sync/push', data });
  }

  pullChanges(since: string | null): Promise<ApiSchemas['PullResponse']> {
    return this.sendRequest({ url: '/sync/pull', params: { since } });
  }

  /** Times out on inactivity only, because a large file can take minutes. */
  async uploadFile(
    attachmentId: string,
    file: UploadPart,
  ): Promise<ApiSchemas['UploadResponse']> {
    const data = new FormData();
    data.append('attachmentId', attachmentId);
    data.append('file', file as Blob);

    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    function restartTimeout(): void {
      clearTimeout(timer);
      timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    }
    try {
      restartTimeout();
      return await this.sendRequest(
        {
          method: 'POST',
          url: '/media',
          data,
          headers: { ...this.headers, 'Content-Type': 'multipart/form-data' },
          timeout: 0,
          onUploadProgress: restartTimeout,
        },
        controller,
      );
    } finally {
      clearTimeout(timer);
    }
  }

  getMediaUrl(remoteKey: string, variant: 'original' | 'thumbnail'): string {
    return `${this.options.apiUrl}/media/${remoteKey}?variant=${variant}`;
  }

  abortRequests(): void {
    this.controllers.forEach(controller => controller.abort());
  }

  private async sendRequest<Body>(
    config: AxiosRequestConfig,
    controller = new AbortController(),
  ): Promise<Body> {
    const { apiUrl, adapter, isConnected } = this.options;
    if (!isConnected()) {
      throw new OfflineError();
    }
    this.controllers.add(controller);
    try {
      const response = await axios.request<Body>({
        baseURL: apiUrl,
        adapter,
        headers: this.headers,
        timeout: REQUEST_TIMEOUT_MS,
        signal: controller.signal,
        ...config,
      });
      return response.data;
    } catch (error) {
      throw convertRequestError(error);
    } finally {
      this.controllers.delete(controller);
    }
  }
}
