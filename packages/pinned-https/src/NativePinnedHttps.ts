import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type HttpsRequest = {
  url: string;
  method: string;
  headers: { [name: string]: string };
  /** Lowercase hex SHA-256 of the only leaf certificate to accept. */
  certificateSha256: string;
  /** Inactivity timeout. */
  timeoutMs: number;
  bodyText?: string;
  bodyFilePath?: string;
  /** Receives a 2xx body. Any other body is returned as `bodyText`. */
  responseFilePath?: string;
};

export type HttpsResponse = {
  statusCode: number;
  bodyText: string;
};

/**
 * Rejects with an error whose `code` is `timeout`, `unreachable`, `certificate_mismatch`,
 * `tls_failed` or `file_error`.
 */
export interface Spec extends TurboModule {
  sendRequest(request: HttpsRequest): Promise<HttpsResponse>;
  /** Reads the leaf certificate's fingerprint without sending a request. */
  fetchCertificateSha256(url: string, timeoutMs: number): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PinnedHttps');
