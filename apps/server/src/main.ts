import { serveWebApp, WEB_BUILD_DIRECTORY } from './http/web-app.ts';
import { startWorker } from './jobs/worker.ts';
import { runMain } from './operator-error.ts';
import { openServices } from './production-services.ts';
import { createServer } from './server.ts';
import { readSettings } from './settings.ts';

await runMain(async () => {
  const settings = readSettings(process.env);
  const { services, pool } = await openServices(settings);
  const server = await createServer(services);
  await serveWebApp(server, WEB_BUILD_DIRECTORY);
  const worker = await startWorker(services, pool, (message) => server.log.error(message));
  const address = await server.listen({ host: settings.HOST, port: settings.PORT });
  console.log(`Listening on ${address}`);

  async function shutDown(): Promise<void> {
    await Promise.all([server.close(), worker.stop()]);
    await pool.end();
  }
  process.once('SIGINT', shutDown);
  process.once('SIGTERM', shutDown);
});
