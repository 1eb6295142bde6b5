import { CanceledError, type InternalAxiosRequestConfig } from 'axios';

import { ApiClient } from './ApiClient';
import { OfflineError } from './ApiError';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts an upload that the server never answers. */
async function startUpload() {
  let request!: InternalAxiosRequestConfig;
  const api = new ApiClient({
    apiUrl: 'https://example.com',
    token: 'token',
    isConnected: () => true,
    adapter: config =>
      new Promise((_, reject) => {
        request = config;
        config.signal?.addEventListener?.('abort', () =>
          reject(new CanceledError()),
        );
      }),
  });
  const onFailure = jest.fn();
  api.uploadFile('id', new Blob(['content'])).catch(onFailure);
  await jest.advanceTimersByTimeAsync(0);
  return { request, onFailure };
}

test('an upload times out after 30 s without progress', async () => {
  const { onFailure } = await startUpload();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(onFailure).toHaveBeenCalledWith(expect.any(OfflineError));
});

test('an upload that makes progress outlasts 30 s', async () => {
  const { request, onFailure } = await startUpload();

  await jest.advanceTimersByTimeAsync(29_000);
  request.onUploadProgress?.({ loaded: 1, bytes: 1, lengthComputable: true });
  await jest.advanceTimersByTimeAsync(29_000);

  expect(request.timeout).toBe(0);
  expect(onFailure).not.toHaveBeenCalled();
});
