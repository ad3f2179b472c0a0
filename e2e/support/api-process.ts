import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { waitUntilResponding } from '../../dev/stack/network';
import { SERVER_DIRECTORY } from '../../dev/stack/paths';

const START_TIMEOUT_MS = 60_000;

/** Runs the server from source. Resolves, once it is ready, to a function that stops it. */
export async function startApiProcess(
  apiUrl: string,
  environment: NodeJS.ProcessEnv,
): Promise<() => Promise<void>> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: environment,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exited = once(child, 'exit');
  const stopProcess = async (): Promise<void> => {
    child.kill();
    await exited;
  };

  try {
    await waitUntilResponding(`${apiUrl}/ready`, START_TIMEOUT_MS);
  } catch (error) {
    await stopProcess();
    throw error;
  }
  return stopProcess;
}
