import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { explain } from '@/server/command/explain';
import { serve } from '@/server/command/serve';
import { readSettings } from '@/server/settings';
import { StartupError } from '@/server/StartupError';

/** The build puts the web app in `dist/web`, and this code in `dist/server`. */
const BUILT_WEB_APP = fileURLToPath(new URL('../web', import.meta.url));

async function start(): Promise<void> {
  const server = await serve(readSettings({ WEB_DIR: BUILT_WEB_APP, ...process.env }));
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      closing ??= server.close();
    });
  }
  console.log(`Parley is running at ${server.homeserver.publicUrl()}`);
}

export function startCommand(): Command {
  return new Command('start')
    .description('run the server with the web app (the default)')
    .allowExcessArguments()
    .action((_options, { args: [unknown] }: Command) => {
      // As the default, it is also given any word that names no command.
      if (unknown) throw new StartupError(`There is no command "${unknown}". See parley --help.`);
      return start().catch((error: Error) => {
        throw new StartupError(`Parley cannot start. ${explain(error)}`);
      });
    });
}
