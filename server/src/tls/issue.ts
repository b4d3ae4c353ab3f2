import { createPrivateKey, KeyObject, randomBytes, webcrypto } from 'node:crypto';
import { isIP } from 'node:net';
import { DAY_MS } from '@ecm/core/common';
import { AsnConvert } from '@peculiar/asn1-schema';
import {
  GeneralName,
  GeneralSubtree,
  GeneralSubtrees,
  id_ce_nameConstraints,
  NameConstraints,
} from '@peculiar/asn1-x509';
import * as x509 from '@peculiar/x509';
import { isInRange, isPrivate, PRIVATE_RANGES } from './names';

/** A certificate and its private key, as PEM. */
export interface Identity {
  cert: string;
  key: string;
}

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const AUTHORITY_DAYS = 20 * 365;
/** Within the 398 days that browsers allow, and the 825 that iOS allows a private CA. */
const SERVER_DAYS = 395;

const newKeys = (): Promise<webcrypto.CryptoKeyPair> =>
  webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);

/** Starts a day early, for devices whose clock is behind. */
const validity = (now: Date, days: number): { notBefore: Date; notAfter: Date } => ({
  notBefore: new Date(now.getTime() - DAY_MS),
  notAfter: new Date(now.getTime() + days * DAY_MS),
});

const toIdentity = (cert: x509.X509Certificate, key: webcrypto.CryptoKey): Identity => ({
  cert: `${cert.toString('pem')}\n`,
  key: KeyObject.from(key).export({ type: 'pkcs8', format: 'pem' }).toString(),
});

function constraints(names: string[]): x509.Extension {
  const publicAddresses = names
    .filter(name => isIP(name) && !isPrivate(name))
    .map(address => `${address}/${isIP(address) === 4 ? 32 : 128}`);
  const bases = [
    ...names.filter(name => !isIP(name)).map(dNSName => ({ dNSName })),
    ...[...PRIVATE_RANGES, ...publicAddresses].map(iPAddress => ({ iPAddress })),
  ];
  const permittedSubtrees = new GeneralSubtrees(
    bases.map(base => new GeneralSubtree({ base: new GeneralName(base) })),
  );
  const value = AsnConvert.serialize(new NameConstraints({ permittedSubtrees }));
  return new x509.Extension(id_ce_nameConstraints, true, value);
}

/** A CA that can vouch for these names and for private addresses, and for no other site. */
export async function createAuthority(names: string[], now: Date): Promise<Identity> {
  const keys = await newKeys();
  const cert = await x509.X509CertificateGenerator.createSelfSigned({
    name: `CN=ECM local CA ${randomBytes(4).toString('hex')}`,
    keys,
    signingAlgorithm: ALGORITHM,
    ...validity(now, AUTHORITY_DAYS),
    extensions: [
      new x509.BasicConstraintsExtension(true, 0, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
      constraints(names),
    ],
  });
  return toIdentity(cert, keys.privateKey);
}

export function isPermitted(authorityCert: string, name: string): boolean {
  const extension = new x509.X509Certificate(authorityCert).getExtension(id_ce_nameConstraints);
  const subtrees =
    extension && AsnConvert.parse(extension.value, NameConstraints).permittedSubtrees;
  return [...(subtrees ?? [])].some(({ base: { dNSName, iPAddress } }) =>
    isIP(name)
      ? iPAddress !== undefined && isInRange(name, iPAddress)
      : dNSName !== undefined && `.${name}`.endsWith(`.${dNSName}`),
  );
}

export async function issueCertificate(
  authority: Identity,
  names: string[],
  now: Date,
): Promise<Identity> {
  const issuer = new x509.X509Certificate(authority.cert);
  const der = createPrivateKey(authority.key).export({ type: 'pkcs8', format: 'der' });
  const keys = await newKeys();
  const cert = await x509.X509CertificateGenerator.create({
    subject: 'O=ECM server',
    issuer: issuer.subjectName,
    publicKey: keys.publicKey,
    signingKey: await webcrypto.subtle.importKey('pkcs8', der, ALGORITHM, false, ['sign']),
    signingAlgorithm: ALGORITHM,
    ...validity(now, SERVER_DAYS),
    extensions: [
      new x509.BasicConstraintsExtension(false, undefined, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
      new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
      new x509.SubjectAlternativeNameExtension(
        names.map(value => ({ type: isIP(value) ? 'ip' : 'dns', value })),
      ),
      await x509.AuthorityKeyIdentifierExtension.create(issuer.publicKey),
    ],
  });
  return toIdentity(cert, keys.privateKey);
}
