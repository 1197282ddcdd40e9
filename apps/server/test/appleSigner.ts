// Signs payloads as the App Store does, under a certificate chain generated for the test.
import { CompactSign } from 'jose';
import { KJUR } from 'jsrsasign';
import { generateKeyPairSync, X509Certificate, type KeyObject } from 'node:crypto';

/** The extensions that mark Apple's intermediate and signing certificates. */
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = '0500';

type Extension = Record<string, unknown> & { extname: string };

interface Subject {
  name: string;
  publicKey: KeyObject;
  privateKey: KeyObject;
}

function createSubject(name: string): Subject {
  return { name, ...generateKeyPairSync('ec', { namedCurve: 'P-256' }) };
}

export function exportPrivateKey(privateKey: KeyObject): string {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

function issueCertificate(subject: Subject, issuer: Subject, extensions: Extension[]): Buffer {
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer.name}` },
    subject: { str: `/CN=${subject.name}` },
    notbefore: '200101000000Z',
    notafter: '491231235959Z',
    sbjpubkey: subject.publicKey.export({ type: 'spki', format: 'pem' }).toString(),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: exportPrivateKey(issuer.privateKey),
  });
  return new X509Certificate(certificate.getPEM()).raw;
}

interface AppleSigner {
  rootCertificate: Buffer;
  sign: (payload: object) => Promise<string>;
}

export function createAppleSigner(): AppleSigner {
  const root = createSubject('Root');
  const intermediate = createSubject('Intermediate');
  const leaf = createSubject('Leaf');
  const authority = { extname: 'basicConstraints', cA: true };
  const rootCertificate = issueCertificate(root, root, [authority]);
  const chain = [
    issueCertificate(leaf, intermediate, [{ extname: LEAF_OID, extn: ASN1_NULL }]),
    issueCertificate(intermediate, root, [
      authority,
      { extname: INTERMEDIATE_OID, extn: ASN1_NULL },
    ]),
    rootCertificate,
  ];
  const x5c = chain.map((certificate) => certificate.toString('base64'));
  return {
    rootCertificate,
    sign: (payload) =>
      new CompactSign(Buffer.from(JSON.stringify({ signedDate: Date.now(), ...payload })))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
