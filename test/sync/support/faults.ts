import type { AxiosResponse } from 'axios';

import { createNetworkError, type Interceptor } from './TestDevice';

/** Applies `interceptor` to the first request to `url`, after skipping `skipCount` of them. */
export function interceptNextRequest(
  url: string,
  interceptor: Interceptor,
  skipCount = 0,
): Interceptor {
  let index = 0;
  return (request, send) =>
    request.url === url && index++ === skipCount
      ? interceptor(request, send)
      : send();
}

export const dropRequest: Interceptor = () =>
  Promise.reject(createNetworkError());

export const dropResponse: Interceptor = async (_, send) => {
  await send();
  throw createNetworkError();
};

/** Runs `action` after the server has answered and before the client sees the response. */
export function runBeforeResponse(action: () => unknown): Interceptor {
  return async (_, send): Promise<AxiosResponse> => {
    const response = await send();
    await action();
    return response;
  };
}
