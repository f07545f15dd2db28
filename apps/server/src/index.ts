import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

export interface RunningServer {
  url: string;
  close: () => Promise<void>;
}

/** Serves the built web app. It stores nothing: a worker's records stay in their browser. */
export async function startServer({
  env,
  webRoot,
}: {
  env: Record<string, string | undefined>;
  webRoot: string;
}): Promise<RunningServer> {
  const port = Number(env.PORT || 8080);
  if (!Number.isInteger(port) || port < 0 || port > 65_535) {
    throw new Error(`PORT must be a number from 0 to 65535, not "${env.PORT}"`);
  }
  const server = Fastify({ forceCloseConnections: true });
  server.get('/health', () => ({ status: 'ok' }));
  await server.register(fastifyStatic, { root: webRoot, preCompressed: true });
  const url = await server.listen({ port, host: env.HOST || '127.0.0.1' });
  return { url, close: () => server.close() };
}
