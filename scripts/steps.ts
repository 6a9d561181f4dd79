import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs a shell command line on this terminal, and fails if it does. */
export async function run(commandLine: string, env: Record<string, string> = {}): Promise<void> {
  const child = spawn(commandLine, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`Failed: ${commandLine}`);
}

export async function step(title: string, work: () => Promise<unknown>): Promise<void> {
  console.log(`▸ ${title}`);
  const started = performance.now();
  await work();
  console.log(`✓ ${title} (${((performance.now() - started) / 1000).toFixed(1)} s)`);
}

/** Runs a script's body, ending with its error's sentence and not a stack trace. */
export function runScript(body: () => Promise<void>): void {
  body().catch((error: Error) => {
    console.error(`✗ ${error.message}`);
    process.exit(1);
  });
}
