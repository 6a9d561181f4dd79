import { files } from '@/platform/files';

export async function saveTextFile(name: string, text: string): Promise<void> {
  await files.save(
    await files.fromChunks(name, [new TextEncoder().encode(text)]),
    name,
    'text/plain',
  );
}
