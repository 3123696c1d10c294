import axios, { isAxiosError, isCancel, type AxiosAdapter, type AxiosError } from 'axios';
import { delay } from 'es-toolkit';
import { addSslPinningErrorListener, type PinningError } from 'react-native-ssl-public-key-pinning';
import { URL } from 'react-native-url-polyfill';
import { TransportError, type TransportFailure } from '../../shared/platform/transport';
import { toNativeHostname } from './pinning';

/** A pinning event may arrive after the failure of the request that caused it. */
const PINNING_EVENT_DELAY_MS = 250;
/** The event `message` with which the patched library reports an untrusted chain on iOS. */
const UNTRUSTED_CHAIN_MESSAGE = 'Untrusted certificate chain';
const OKHTTP_PIN_MISMATCH_PATTERN = /^Certificate pinning failure/;
const OKHTTP_UNTRUSTED_CHAIN_PATTERN =
  /CertPathValidatorException|CertificateException|Chain validation failed|Unacceptable certificate|not verified/;

/** React Native puts the native error text in `responseText`, whose getter throws for binary responses. */
function getNativeErrorText(error: AxiosError): string {
  const request: XMLHttpRequest | undefined = error.request;
  const isTextResponse = request?.responseType === '' || request?.responseType === 'text';
  return (isTextResponse && request.responseText) || error.message;
}

/** iOS localises its error texts, so there only the event tells the failures apart. */
function classifyFailure(errorText: string, pinningEvent?: PinningError): TransportFailure {
  if (pinningEvent !== undefined) {
    return pinningEvent.message === UNTRUSTED_CHAIN_MESSAGE
      ? 'untrustedCertificate'
      : 'pinMismatch';
  }
  if (OKHTTP_PIN_MISMATCH_PATTERN.test(errorText)) {
    return 'pinMismatch';
  }
  return OKHTTP_UNTRUSTED_CHAIN_PATTERN.test(errorText) ? 'untrustedCertificate' : 'unreachable';
}

export function createHttpAdapter(): AxiosAdapter {
  const xhrAdapter = axios.getAdapter('xhr');
  const latestEventByHostname = new Map<string, PinningError>();
  addSslPinningErrorListener(event => {
    latestEventByHostname.set(toNativeHostname(event.serverHostname), event);
  });

  return async request => {
    const hostname = toNativeHostname(new URL(axios.getUri(request)).hostname);
    const eventBeforeRequest = latestEventByHostname.get(hostname);
    try {
      return await xhrAdapter({ ...request, withCredentials: false });
    } catch (error) {
      if (isCancel(error) || !isAxiosError(error) || error.response) {
        throw error;
      }
      await delay(PINNING_EVENT_DELAY_MS);
      const latestEvent = latestEventByHostname.get(hostname);
      const errorText = getNativeErrorText(error);
      throw new TransportError(
        classifyFailure(errorText, latestEvent === eventBeforeRequest ? undefined : latestEvent),
        errorText,
      );
    }
  };
}
