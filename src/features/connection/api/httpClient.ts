import axios, { type AxiosAdapter, type AxiosInstance } from 'axios';
import { toApiError } from '../../../shared/api/ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

/** Returns a client that sends through `adapter` and rejects with ApiError. */
export function createHttpClient(adapter: AxiosAdapter): AxiosInstance {
  const httpClient = axios.create({ adapter, timeout: REQUEST_TIMEOUT_MS, maxRedirects: 0 });
  httpClient.interceptors.response.use(null, (error: unknown) => Promise.reject(toApiError(error)));
  return httpClient;
}
