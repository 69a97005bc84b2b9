import axios, { AxiosError, CanceledError } from 'axios';
import { createFeeds } from '../../src/services/feeds';
import { createFixtureBody } from '../feeds/fixtureResponses';

function waitForAbort(signal) {
  return new Promise(resolve => signal.addEventListener('abort', resolve));
}

/**
 * The real feeds module over an axios adapter that answers from fixtures.
 * `setMode` takes 'online', 'slow' (times out), 'offline' or 'refuse' (403).
 * `requests` lists every request that the module has made.
 */
export function createFixtureFeeds({ clock }) {
  const requests = [];
  let mode = 'online';

  async function handleRequest(config) {
    const { method, url, headers, data, withCredentials, signal } = config;
    requests.push({
      method,
      url: axios.getUri(config),
      headers: { ...headers.toJSON() },
      data,
      withCredentials,
    });
    if (mode === 'slow') {
      await waitForAbort(signal);
      throw new CanceledError();
    }
    if (mode === 'offline') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (mode === 'refuse') {
      throw new AxiosError(
        'Forbidden',
        AxiosError.ERR_BAD_REQUEST,
        config,
        null,
        {
          status: 403,
        },
      );
    }
    const body = createFixtureBody(new URL(url), clock.getEpochMs());
    return { status: 200, headers: {}, data: body, config };
  }

  return {
    ...createFeeds({
      clock,
      axiosInstance: axios.create({ adapter: handleRequest }),
    }),
    requests,
    setMode(nextMode) {
      mode = nextMode;
    },
  };
}
