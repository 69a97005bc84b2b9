import * as v from 'valibot';
import { FeedError } from './feedError';

const REQUEST_TIMEOUT_MS = 10000;
export const MAX_JSON_BYTES = 2000000;

// The platform defaults would disclose the OS build and the user's languages.
const FIXED_HEADERS = { 'User-Agent': 'Beifahrer', 'Accept-Language': 'en' };

function createTimeoutError() {
  return new FeedError(
    'timeout',
    `No complete response within ${REQUEST_TIMEOUT_MS} ms.`,
  );
}

function createSizeError(maxBytes) {
  return new FeedError('tooLarge', `Response exceeds ${maxBytes} bytes.`);
}

function convertAxiosError({ code, message, response }, maxBytes) {
  if (message.startsWith('maxContentLength')) {
    return createSizeError(maxBytes);
  }
  if (code === 'ETIMEDOUT') {
    return createTimeoutError();
  }
  if (response?.status >= 300) {
    return new FeedError('httpStatus', `HTTP status ${response.status}.`);
  }
  return new FeedError('network', message);
}

/** Wraps `axiosInstance` with the privacy, time and size limits of all feeds. */
export function createFeedClient({ clock, axiosInstance }) {
  async function fetchBody(url, responseType, maxBytes) {
    const abortController = new AbortController();
    let abortError = null;

    function abortRequest(error) {
      abortError = error;
      abortController.abort();
    }

    // On iOS, `timeout` limits only the idle time between two packets.
    const timerId = clock.setTimeout(
      () => abortRequest(createTimeoutError()),
      REQUEST_TIMEOUT_MS,
    );
    try {
      const response = await axiosInstance.get(url, {
        responseType,
        headers: FIXED_HEADERS,
        // React Native's XMLHttpRequest stores and sends cookies by default.
        withCredentials: false,
        timeout: REQUEST_TIMEOUT_MS,
        transitional: { clarifyTimeoutError: true },
        signal: abortController.signal,
        maxContentLength: maxBytes,
        // The XMLHttpRequest adapter, used on phones, ignores maxContentLength.
        onDownloadProgress: ({ loaded, total = 0 }) => {
          if (Math.max(loaded, total) > maxBytes) {
            abortRequest(createSizeError(maxBytes));
          }
        },
      });
      return response.data;
    } catch (error) {
      throw abortError ?? convertAxiosError(error, maxBytes);
    } finally {
      clock.clearTimeout(timerId);
    }
  }

  async function fetchJson(url, schema) {
    const text = await fetchBody(url, 'text', MAX_JSON_BYTES);
    try {
      return v.parse(schema, JSON.parse(text), { abortEarly: true });
    } catch (error) {
      throw new FeedError('invalid', error.message);
    }
  }

  async function fetchBytes(url, maxBytes) {
    const bytes = new Uint8Array(await fetchBody(url, 'arraybuffer', maxBytes));
    // A fast download can finish before its first progress event.
    if (bytes.length > maxBytes) {
      throw createSizeError(maxBytes);
    }
    return bytes;
  }

  return { fetchJson, fetchBytes };
}
