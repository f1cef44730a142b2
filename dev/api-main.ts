import { runMain } from '@sis/server/operator-error';
import { runServer } from '@sis/server/run-server';
import { readDevServerSettings } from './settings.ts';

await runMain(() => runServer(readDevServerSettings(process.env)));
