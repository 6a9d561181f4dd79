import { run, runScript, step } from './steps';

const CHECKS: [title: string, commandLine: string][] = [
  ['Prettier', 'npx prettier --check --log-level warn .'],
  ['TypeScript', 'npx tsc --noEmit'],
  ['ESLint', 'npx eslint --max-warnings 0 .'],
  [
    'Unit, server and client tests',
    'npx vitest run --project unit --project server --project client',
  ],
  ['Screen tests', 'npx jest'],
  ['Browser tests', 'npx vitest run --project browser'],
];

runScript(async () => {
  for (const [title, commandLine] of CHECKS) await step(title, () => run(commandLine));
});
