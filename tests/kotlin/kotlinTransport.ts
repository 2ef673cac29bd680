import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const CLIENT_DIRECTORY =
  '../../packages/pinned-https/android/src/main/java/app/nearbrush/pinnedhttps';
const SOURCE_PATHS = [
  `${CLIENT_DIRECTORY}/CertificatePin.kt`,
  `${CLIENT_DIRECTORY}/PinnedHttpsClient.kt`,
  `${CLIENT_DIRECTORY}/TransportException.kt`,
  'Driver.kt',
];

export async function compileDriver(jarPath: string) {
  const compilerArguments = [...SOURCE_PATHS, '-Werror', '-include-runtime', '-d', jarPath];
  try {
    await promisify(execFile)('kotlinc', compilerArguments, { cwd: import.meta.dirname });
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
    throw new Error('kotlinc is not on PATH. These tests need Kotlin 2 and Java 17 or later.', {
      cause: error,
    });
  }
}

/** Runs the Android client in a new JVM, behind the `Transport` interface. */
export function createKotlinTransport(jarPath: string) {
  const driver = spawn('java', ['-jar', jarPath], { stdio: ['pipe', 'pipe', 'inherit'] });
  const results = new EventEmitter();
  createInterface(driver.stdout).on('line', (line) => {
    const result = Object.fromEntries(new URLSearchParams(line));
    results.emit(result.id, result);
  });

  async function callDriver(fields) {
    const id = randomUUID();
    driver.stdin.write(`${new URLSearchParams({ id, ...fields })}\n`);
    const [result] = await once(results, id);
    if (result.code) throw Object.assign(new Error(result.message), { code: result.code });
    return result;
  }

  return {
    async sendRequest(request) {
      const headers = new URLSearchParams(request.headers);
      const result = await callDriver({ function: 'sendRequest', ...request, headers });
      return { statusCode: Number(result.statusCode), bodyText: result.bodyText };
    },
    async fetchCertificateSha256(url, timeoutMs) {
      const result = await callDriver({ function: 'fetchCertificateSha256', url, timeoutMs });
      return result.certificateSha256;
    },
    close() {
      driver.kill();
    },
  };
}
