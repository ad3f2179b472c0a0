import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

interface ServerProcess {
  child: ChildProcess;
  getOutput: () => string;
  exitCode: Promise<unknown>;
}

/** Runs an entry point of src/ as its own process, for the calling test. */
export function spawnEntryPoint(file: string, env: Record<string, string>): ServerProcess {
  const child = spawn(process.execPath, ['--import', 'tsx', `src/${file}`], {
    cwd: fileURLToPath(new URL('../..', import.meta.url)),
    env,
  });
  onTestFinished(() => {
    child.kill('SIGKILL');
  });

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (output += String(chunk)));
  }
  return {
    child,
    getOutput: () => output,
    exitCode: once(child, 'close').then(([code]: unknown[]) => code),
  };
}
