import { onTestFinished, vi } from 'vitest';

export function createDeviceError(code) {
  return Object.assign(new Error(`Injected ${code}`), { code });
}

/** An interceptor that rejects with the error code. */
export const rejectWithCode = (code) => () => Promise.reject(createDeviceError(code));

/** Applies `intercept` to each request whose method and URL match `pattern`. */
export function interceptRequests(phone, pattern, intercept) {
  phone.interceptors.sendRequest = async (proceed, request) =>
    pattern.test(`${request.method} ${request.url}`)
      ? intercept(proceed, request)
      : proceed(request);
}

export function clearFaults(phone) {
  phone.interceptors = {};
}

/** Holds back the matching responses. The returned function delivers them, or fails them. */
export function holdResponses(phone, pattern) {
  let release;
  const releasedErrorCode = new Promise((resolve) => (release = resolve));
  interceptRequests(phone, pattern, async (proceed, request) => {
    const response = await proceed(request);
    const errorCode = await releasedErrorCode;
    if (errorCode) throw createDeviceError(errorCode);
    return response;
  });

  return async function releaseResponses(errorCode?) {
    clearFaults(phone);
    release(errorCode);
    await phone.waitUntilIdle();
  };
}

/** Routes each invented hostname to its loopback server. Any other hostname does not resolve. */
export function mapHostnames(phone, serversByHostname, onLookup?) {
  function resolveUrl(url) {
    const { hostname, origin } = new URL(url);
    onLookup?.(hostname);
    const server = serversByHostname[hostname];
    if (!server) throw createDeviceError('unreachable');
    return url.replace(origin, server.baseUrl);
  }
  phone.interceptors.sendRequest = async (proceed, request) =>
    proceed({ ...request, url: resolveUrl(request.url) });
  phone.interceptors.fetchCertificateSha256 = async (proceed, url, timeoutMs) =>
    proceed(resolveUrl(url), timeoutMs);
}

/** Stops the app's clock, and returns a function that advances it. Sockets keep real time. */
export function installFakeClock(phone) {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  onTestFinished(() => void vi.useRealTimers());
  return async function advanceClock(durationMs) {
    await phone.waitUntilIdle();
    vi.advanceTimersByTime(durationMs);
    await phone.waitUntilIdle();
  };
}

export function rewriteResponses(phone, searchValue, replacement) {
  phone.interceptors.sendRequest = async (proceed, request) => {
    const response = await proceed(request);
    return { ...response, bodyText: response.bodyText.replace(searchValue, replacement) };
  };
}
