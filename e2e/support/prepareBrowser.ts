import { buildWeb } from '@/scripts/build/web';
import { findChromium } from '@/scripts/chromium';

export async function setup(): Promise<void> {
  await findChromium();
  await buildWeb();
}
