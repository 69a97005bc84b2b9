import axios from 'axios';

/** Returns an axios instance that sends each path and query to `origin`. */
export function createOriginAxios(origin) {
  const axiosInstance = axios.create({ proxy: false });
  axiosInstance.interceptors.request.use(config => {
    const { pathname, search } = new URL(config.url);
    return { ...config, url: new URL(pathname + search, origin).href };
  });
  return axiosInstance;
}
