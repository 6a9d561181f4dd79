import { readSettings } from './settings';
import { startServer } from './startServer';
import { StartupError } from './StartupError';

function explain(error: NodeJS.ErrnoException): string {
  if (error instanceof StartupError) return error.message;
  if (error.code === 'EADDRINUSE') return 'PORT is in use by another program. Choose another.';
  if (error.syscall === 'listen' || error.syscall === 'getaddrinfo') {
    return `HOST and PORT cannot be listened on (${error.message}).`;
  }
  if (error.syscall === 'mkdir') return `DATA_DIR cannot be created (${error.message}).`;
  return error.stack ?? error.message;
}

async function main(): Promise<void> {
  const server = await startServer(readSettings(process.env));
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      closing ??= server.close();
    });
  }
  console.log(`Parley is running at ${server.homeserver.publicUrl()}`);
}

main().catch((error: Error) => {
  console.error(`Parley cannot start. ${explain(error)}`);
  process.exitCode = 1;
});
