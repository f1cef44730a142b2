import cluster from 'node:cluster';
import { runMain } from './operator-error.ts';
import { planProcesses } from './process-plan.ts';
import { readSettings } from './settings.ts';
import { superviseProcesses } from './supervisor.ts';

await runMain(async () => {
  const settings = readSettings(process.env);
  const { processCount } = planProcesses(settings);
  if (cluster.isPrimary && processCount > 1) {
    await superviseProcesses(settings, processCount);
  } else {
    // Imported on demand, so that the supervisor does not hold the application in memory.
    const { runServer } = await import('./run-server.ts');
    await runServer(settings);
  }
});
