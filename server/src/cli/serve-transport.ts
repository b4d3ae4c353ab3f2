import { OperatorError } from '../operator-error';
import type { Identity } from '../tls/issue';
import { localCertificate, type LocalCertificate } from '../tls/local-certificate';
import { machineAddresses, serverNames } from '../tls/names';
import { ownCertificate } from '../tls/own-certificate';
import type { ServeOptions } from './serve-options';

export type Certificate = Identity & Partial<LocalCertificate>;

export interface Transport {
  host: string;
  /** The certificate as it should be now; behind a proxy there is none. */
  certificate(): Promise<Certificate | undefined>;
}

export function chooseTransport(options: ServeOptions, tlsFolder: string): Transport {
  const { behindProxy, publicUrl, tlsCert, tlsKey } = options;
  if (behindProxy) {
    if (!publicUrl) {
      throw new OperatorError('--behind-proxy needs --public-url, the address that people use.');
    }
    if (tlsCert || tlsKey) {
      throw new OperatorError('--behind-proxy serves plain http. Give the proxy the certificate.');
    }
    return { host: options.host ?? '127.0.0.1', certificate: async () => undefined };
  }

  const hasIpv6 = machineAddresses().some(address => address.includes(':'));
  const host = options.host?.replace(/^\[|]$/g, '') ?? (hasIpv6 ? '::' : '0.0.0.0');
  if (tlsCert && tlsKey) {
    return { host, certificate: () => ownCertificate(tlsCert, tlsKey) };
  }
  if (tlsCert || tlsKey) {
    throw new OperatorError('--tls-cert and --tls-key go together.');
  }
  return {
    host,
    certificate: () => localCertificate(tlsFolder, serverNames(host, publicUrl), new Date()),
  };
}
