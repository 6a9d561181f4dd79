import type { Page } from 'playwright-core';

export function silentWav(seconds: number): Buffer {
  const rate = 8000;
  const file = Buffer.alloc(44 + rate * seconds, 128);
  file.write('RIFF....WAVEfmt ');
  file.write('data', 36);
  const fields = {
    4: file.length - 8,
    16: 16,
    20: 0x10001,
    24: rate,
    28: rate,
    32: 0x80001,
    40: rate * seconds,
  };
  for (const [offset, value] of Object.entries(fields)) file.writeUInt32LE(value, Number(offset));
  return file;
}

export async function onePagePdf(page: Page): Promise<Buffer> {
  const sheet = await page.context().newPage();
  await sheet.setContent('<h1>Ticket</h1>');
  return sheet.pdf().finally(() => sheet.close());
}

/** Fifteen frames of Chromium's fake camera. */
export async function recordVideo(page: Page): Promise<Buffer> {
  const bytes = await page.evaluate(async () => {
    const stream = await navigator.mediaDevices.getUserMedia({
      video: { width: 320, height: 240 },
    });
    const recorder = new MediaRecorder(stream, { mimeType: 'video/webm' });
    const parts: Blob[] = [];
    await new Promise((resolve) => {
      recorder.ondataavailable = ({ data }) =>
        data.size > 0 && parts.push(data) === 15 && recorder.stop();
      recorder.onstop = resolve;
      recorder.start(50);
    });
    for (const track of stream.getTracks()) track.stop();
    return [...new Uint8Array(await new Blob(parts).arrayBuffer())];
  });
  return Buffer.from(bytes);
}
