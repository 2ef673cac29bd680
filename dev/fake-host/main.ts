import { formatPairingDisplay } from '../../services/bridge/src/cli/pairingDisplay';
import { startFakeHost } from './fakeHost';
import { parseFlags } from './flags';

try {
  const options = parseFlags(process.argv.slice(2));
  const { port, certificateSha256, pin, close } = await startFakeHost(options);
  // npm forwards a signal that the terminal has already sent, so the listeners must stay installed.
  const stopRequest = new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
  console.log(formatPairingDisplay({ addresses: options.addresses, port, certificateSha256, pin }));
  await stopRequest;
  await close();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
