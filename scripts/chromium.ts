import which from 'which';
import { installDebianPackages } from './debianPackages';

/** The path of `$CHROMIUM`, or of the `chromium` on PATH, which is installed if it is missing. */
export async function findChromium(): Promise<string> {
  if (process.env.CHROMIUM) return which(process.env.CHROMIUM);
  if (!(await which('chromium', { nothrow: true }))) await installDebianPackages(['chromium']);
  return which('chromium');
}
