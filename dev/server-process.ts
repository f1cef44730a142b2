import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { OperatorError } from '@sis/server/operator-error';
import { isPortOpen } from './ports.ts';
import { waitUntil } from './wait-until.ts';

export const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
/** The same as in `npm start`. A test keeps the two in agreement. */
export const HEAP_FLAGS = ['--max-semi-space-size=8', '--heap-growing-percent=50'];
export const API_NODE_ARGUMENTS = [...HEAP_FLAGS, '--import=tsx', 'apps/server/src/main.ts'];
/** The server's informational log lines, and its warning that there is no browser build to serve. */
export const API_STARTUP_OUTPUT = [/^{"level":"info"/, /root.* path .* must exist/];
/** Logged once every process of the server listens. */
export const API_READY_OUTPUT = /"msg":"server ready"/;

const START_TIMEOUT_MS = 120_000;
const STOP_TIMEOUT_MS = 8000;

interface ServerProcessOptions {
  name: string;
  nodeArguments: string[];
  /** Added to this process's environment. An undefined value removes the variable. */
  environment: NodeJS.ProcessEnv;
  /** The loopback port that the process will listen on. */
  port: number;
  /** Output lines that match one of these are dropped. The others go to stderr. */
  ignoredOutput: RegExp[];
  /** If given, `waitUntilListening` also waits for an output line that matches. */
  readyOutput?: RegExp;
  /** Receives every output line, ignored or not. */
  onOutput?: (line: string) => void;
}

export interface ServerProcess {
  processId: number | undefined;
  waitUntilListening(): Promise<void>;
  /** Rejects when the process exits, and never resolves. */
  watchForExit(): Promise<never>;
  stop(): Promise<void>;
}

export function startServerProcess(options: ServerProcessOptions): ServerProcess {
  const { name, nodeArguments, environment, port, ignoredOutput, readyOutput, onOutput } = options;
  let isReady = readyOutput === undefined;
  const child = spawn(process.execPath, nodeArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exit = once(child, 'exit');
  // Covers an uncaught exception, which skips `stop`.
  process.once('exit', () => child.kill());
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      onOutput?.(line);
      if (readyOutput?.test(line)) {
        isReady = true;
      }
      if (line.trim() && !ignoredOutput.some((pattern) => pattern.test(line))) {
        console.error(`[${name}] ${line}`);
      }
    });
  }

  async function watchForExit(): Promise<never> {
    const [exitCode, signal] = await exit;
    throw new OperatorError(
      `The ${name} process exited (${exitCode ?? signal}).\nIts output is above.`,
    );
  }

  return {
    processId: child.pid,
    watchForExit,
    async waitUntilListening(): Promise<void> {
      const isListening = await Promise.race([
        waitUntil(() => isReady && isPortOpen(port), START_TIMEOUT_MS),
        watchForExit(),
      ]);
      if (!isListening) {
        throw new OperatorError(
          `The ${name} process did not listen within ${START_TIMEOUT_MS / 1000} s.\nIts output is above.`,
        );
      }
    },
    async stop(): Promise<void> {
      const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
      child.kill();
      await exit;
      clearTimeout(killTimer);
    },
  };
}
