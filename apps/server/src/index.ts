import { loadKeys } from './auth/keys';
import { buildApi } from './buildApi';
import { openDatabase } from './db/openDatabase';
import { providerAddresses, readSettings, type Environment } from './settings';
import { changeEpoch, startEpoch } from './sync/pull';

export interface ServerOptions {
  env: Environment;
  /** The built web app. */
  webRoot: string;
  print: (line: string) => void;
  addresses?: typeof providerAddresses;
}

export interface RunningServer {
  url: string;
  close: () => Promise<void>;
}

/** Serves the web app and the backup API on one port. */
export async function startServer({
  env,
  webRoot,
  print,
  addresses = providerAddresses,
}: ServerOptions): Promise<RunningServer> {
  const settings = readSettings(env);
  const db = await openDatabase(settings);
  try {
    await startEpoch(db);
    const api = await buildApi(
      { settings, db, keys: await loadKeys(settings, db), addresses, print },
      webRoot,
    );
    const url = await api.listen({ port: settings.PORT, host: settings.HOST });
    return { url, close: () => api.close().then(() => db.destroy()) };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export async function markRestored(env: Environment): Promise<void> {
  const db = await openDatabase(readSettings(env));
  await changeEpoch(db).finally(() => db.destroy());
}
