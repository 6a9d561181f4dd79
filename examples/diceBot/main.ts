import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { diceBot, newRegistration, type Registration } from './diceBot';

const [file = 'dice.json', homeserver = 'http://127.0.0.1:8008'] = process.argv.slice(2);

if (!existsSync(file))
  writeFileSync(file, JSON.stringify(newRegistration(9009), null, 2), { mode: 0o600 });
const registration = JSON.parse(readFileSync(file, 'utf8')) as Registration;
const { port, hostname } = new URL(registration.url);

diceBot(homeserver, registration).listen(Number(port), hostname, () => {
  process.stdout.write(`Start Parley with APPSERVICES=${file}, then invite @dice to a room.\n`);
});
