import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';
import { PICTURE_QUALITY, type Bitmap, type Pictures } from './types';

const FORMATS = {
  'image/jpeg': SaveFormat.JPEG,
  'image/png': SaveFormat.PNG,
  'image/webp': SaveFormat.WEBP,
};

async function decode(source: Parameters<typeof ImageManipulator.manipulate>[0]): Promise<Bitmap> {
  const image = await ImageManipulator.manipulate(source).renderAsync();
  return {
    width: image.width,
    height: image.height,
    async encode(mimetype, width, height) {
      const scaled = await ImageManipulator.manipulate(image)
        .resize({ width, height })
        .renderAsync();
      const { uri } = await scaled.saveAsync({
        format: FORMATS[mimetype],
        compress: PICTURE_QUALITY,
      });
      return { blob: new File(uri), mimetype, width, height };
    },
    release: () => image.release(),
  };
}

export const pictures: Pictures = {
  decodeImage: (file) => decode((file as File).uri),

  async decodeVideo(file) {
    const player = createVideoPlayer(null);
    try {
      await player.replaceAsync((file as File).uri);
      const [frame] = await player.generateThumbnailsAsync(0);
      if (!frame) throw new Error('The video has no picture.');
      return { firstFrame: await decode(frame), durationMs: player.duration * 1000 || undefined };
    } finally {
      player.release();
    }
  },
};
