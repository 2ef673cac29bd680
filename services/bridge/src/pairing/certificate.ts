import { createHash, X509Certificate } from 'node:crypto';

import { generate } from 'selfsigned';

import type { Database } from '../database/openDatabase';

// Phones pin the fingerprint, so the certificate is never renewed. RFC 5280 reserves this date.
const NO_EXPIRATION_DATE = new Date('9999-12-31T23:59:59Z');

interface CertificateRow {
  certificatePem: string;
  privateKeyPem: string;
}

export interface Certificate extends CertificateRow {
  sha256: string;
}

/** Returns the stored certificate, and creates it on the first call. */
export async function loadCertificate(database: Database): Promise<Certificate> {
  const row =
    database.prepare<[], CertificateRow>('SELECT * FROM certificate').get() ??
    (await createCertificate(database));
  const { raw } = new X509Certificate(row.certificatePem);
  return { ...row, sha256: createHash('sha256').update(raw).digest('hex') };
}

async function createCertificate(database: Database): Promise<CertificateRow> {
  const { cert: certificatePem, private: privateKeyPem } = await generate(
    [{ name: 'commonName', value: 'nearbrush-bridge' }],
    { keyType: 'ec', curve: 'P-256', algorithm: 'sha256', notAfterDate: NO_EXPIRATION_DATE },
  );
  database.prepare('INSERT INTO certificate VALUES (?, ?)').run(certificatePem, privateKeyPem);
  return { certificatePem, privateKeyPem };
}
