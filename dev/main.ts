import { createAnonymousDatabase } from '@sis/server/access/scoped-database';
import { getSystemDatabase } from '@sis/server/access/system-database';
import { openPool } from '@sis/server/db/pool';
import { openServices } from '@sis/server/production-services';
import { createDatabaseIfMissing, getConnectionConfig } from './databases.ts';
import { MAIL_PAGE_PATH, startGateway } from './gateway.ts';
import { runWithCleanup } from './lifecycle.ts';
import { invitePersonas, loadSampleSchoolsOnce } from './personas.ts';
import { findFreePort } from './ports.ts';
import { prepareServerSettings, readDevServerSettings, readDevSettings } from './settings.ts';
import { startStandIns } from './stand-ins.ts';
import { prebuildApp, startApiWatcher, startAppWatcher } from './watchers.ts';

// The gateway and the connection pools need no cleanup: their sockets close with the process.
await runWithCleanup(async (registerCleanup) => {
  const settings = readDevSettings(process.env);
  const { host, port, publicUrl, databaseName } = settings;
  await createDatabaseIfMissing(databaseName);
  const pool = await openPool(getConnectionConfig(databaseName));
  const db = getSystemDatabase(createAnonymousDatabase(pool));

  const standIns = await startStandIns(db, registerCleanup);
  const [apiPort, appPort] = await Promise.all([findFreePort(), findFreePort()]);
  await startGateway({ host, port, apiPort, appPort, mails: standIns.mailbox.mails });
  const app = startAppWatcher(appPort);
  registerCleanup(() => app.stop());

  const serverSettings = await prepareServerSettings(settings, standIns.settings);
  const { services } = await openServices(readDevServerSettings(serverSettings));
  await loadSampleSchoolsOnce(services);
  const api = startApiWatcher(apiPort, serverSettings);
  registerCleanup(() => api.stop());

  console.log('Bundling the app, which can take a minute the first time…');
  await Promise.all([
    api.waitUntilListening(),
    app.waitUntilListening().then(() => prebuildApp(appPort)),
  ]);

  console.log(
    '\nOpen an invitation and choose a password. Use a private window for a second person.\n',
  );
  await invitePersonas(db, standIns.mailbox, services.clock());
  console.log(
    `\nApp       ${publicUrl}\nMailbox   ${publicUrl}${MAIL_PAGE_PATH}\nDatabase  ${databaseName}`,
  );
  console.log('Ready. Ctrl-C stops everything.');
  await Promise.race([api.watchForExit(), app.watchForExit()]);
});
