import pLimit from 'p-limit';
import { useEffect, useState } from 'react';
import { createApp, type App } from '../createApp';
import type { Services } from '../services';

// A quick remount must find the database closed before it opens it again.
const inTurn = pLimit(1);

/** Opens the app, and closes it with the screens: swiping the app away ends guiding. */
export function useOpenedApp(services: Services) {
  const [app, setApp] = useState<App | 'opening' | 'failed'>('opening');
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const opening = inTurn(() => createApp(services)).catch(() => 'failed' as const);
    void opening.then(setApp);
    return () =>
      void inTurn(async () => {
        const opened = await opening;
        if (opened !== 'failed') await opened.close();
      });
  }, [services, attempt]);

  function retry() {
    setApp('opening');
    setAttempt(attempt + 1);
  }

  return { app, retry };
}
