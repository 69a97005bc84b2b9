import { once } from 'node:events';
import { createServer } from 'node:http';
import {
  createFixtureBody,
  getEndpointName,
} from '../../dev/feeds/fixtureResponses';

/** Returns a handler that sends `body`: a string as it is, else as JSON. */
export function respondWith(body, status = 200) {
  return response =>
    response
      .writeHead(status)
      .end(typeof body === 'string' ? body : JSON.stringify(body));
}

/**
 * Serves the fixtures for `nowMs` on 127.0.0.1, each with a Set-Cookie header.
 * `handlers` overrides an endpoint by name with `(response, url) => void`.
 */
export async function startLoopbackServer(nowMs, handlers = {}) {
  const requests = [];
  const server = createServer((request, response) => {
    const url = new URL(request.url, 'http://127.0.0.1');
    const endpointName = getEndpointName(url);
    requests.push({ endpointName, url, headers: request.headers });
    response.setHeader('Set-Cookie', 'visitor=42; Path=/');
    // A browser would accept the cookie if the request allowed credentials.
    response.setHeader('Access-Control-Allow-Credentials', 'true');
    response.setHeader(
      'Access-Control-Allow-Origin',
      request.headers.origin ?? '*',
    );
    if (handlers[endpointName]) {
      handlers[endpointName](response, url);
    } else {
      response.end(createFixtureBody(url, nowMs));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    requests,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
