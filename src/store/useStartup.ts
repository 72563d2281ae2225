import { useCallback, useEffect, useRef, useState } from 'react';

import { type Database, openDatabase } from '../database/database';
import type { Services } from '../services/services';
import { createStores, type Stores } from './createStores';

type Startup =
  { phase: 'loading' } | { phase: 'ready'; stores: Stores } | { phase: 'failed'; error: unknown };

/** Opens the database, once, and creates the stores. `restart` creates them again. */
export function useStartup(services: Services): { startup: Startup; restart: () => void } {
  const [startup, setStartup] = useState<Startup>({ phase: 'loading' });
  const databaseRef = useRef<Database>(null);
  const restart = useCallback(() => setStartup({ phase: 'loading' }), []);

  useEffect(() => {
    if (startup.phase !== 'loading') return;
    async function loadStores(): Promise<Stores> {
      databaseRef.current ??= await openDatabase(await services.openDatabase());
      return createStores({ services, database: databaseRef.current, reloadStores: restart });
    }
    loadStores().then(
      (stores) => setStartup({ phase: 'ready', stores }),
      (error: unknown) => setStartup({ phase: 'failed', error }),
    );
  }, [services, startup, restart]);

  return { startup, restart };
}
