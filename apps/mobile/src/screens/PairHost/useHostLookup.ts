import { useEffect, useState } from 'react';

import { useApp } from '../../hooks/useApp';
import type { Endpoint } from '../../services/hostTransport';
import { lookUpHost } from '../../services/pairing';

/** Reads the certificate at `baseUrl` whenever it changes. */
export function useHostLookup(baseUrl: string | undefined) {
  const app = useApp();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ endpoint?: Endpoint; error?: unknown }>();

  useEffect(() => {
    if (!baseUrl) return undefined;
    let isCurrent = true;
    lookUpHost(app, baseUrl).then(
      (endpoint) => isCurrent && setResult({ endpoint }),
      (error) => isCurrent && setResult({ error }),
    );
    return () => {
      isCurrent = false;
      setResult(undefined);
    };
  }, [app, baseUrl, attemptCount]);

  return {
    ...result,
    isRunning: baseUrl !== undefined && !result,
    repeatLookup: () => setAttemptCount(attemptCount + 1),
  };
}
