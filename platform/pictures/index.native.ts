import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { PICTURE_QUALITY, type Bitmap, type Pictures } from './types';

const LOAD_LIMIT_MS = 10_000;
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

/** Until then the player has no length, and on iOS no frames. */
function loaded(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const fail = (): void => reject(new Error('The video cannot be played.'));
    const check = ({ status }: Pick<VideoPlayer, 'status'>): void => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') fail();
    };
    player.addListener('statusChange', check);
    check(player);
    setTimeout(fail, LOAD_LIMIT_MS);
  });
}

export const pictures: Pictures = {
  decodeImage: (file) => decode((file as File).uri),

  async decodeVideo(file) {
    const player = createVideoPlayer((file as File).uri);
    try {
      await loaded(player);
      const [frame] = await player.generateThumbnailsAsync([0]);
      if (!frame) throw new Error('The video has no picture.');
      return { firstFrame: await decode(frame), durationMs: player.duration * 1000 || undefined };
    } finally {
      player.release();
    }
  },
};
