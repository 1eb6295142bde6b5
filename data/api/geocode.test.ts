import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

import { findAddress } from './geocode';

/** Looks a position up on a local server that answers with `status`. */
async function lookUpPosition(status: number) {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    response
      .writeHead(status, { connection: 'close' })
      .end('{"address":"Berlin"}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const address = await findAddress(`http://127.0.0.1:${port}`, {
    lat: 52.520008,
    lng: -13.404954,
  });
  server.close();
  return { address, request: requests[0] };
}

test('the request has rounded coordinates and no token', async () => {
  const { address, request } = await lookUpPosition(200);

  expect(address).toBe('Berlin');
  expect(request?.url).toBe('/geocode?lat=52.52&lng=-13.40');
  expect(request?.headers.authorization).toBeUndefined();
});

test('a failure leaves the address null', async () => {
  expect((await lookUpPosition(500)).address).toBeNull();
});
