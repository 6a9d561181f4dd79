import { route } from '@/server/http/route';
import { findMedia } from './findMedia';
import { Patience, ThumbnailQuery } from './queries';
import { sendMedia, withMediaHeaders } from './sendMedia';
import { readThumbnail, THUMBNAIL_TYPE } from './thumbnails';

const download = route({
  method: 'GET',
  under: 'v1',
  path: '/media/download/:serverName/:mediaId/:fileName?',
  auth: 'guest',
  query: Patience,
  handle: async ({ server, params, query, reply }) =>
    sendMedia(server, reply, await findMedia(server, params, query), params.fileName),
});

const thumbnail = route({
  method: 'GET',
  under: 'v1',
  path: '/media/thumbnail/:serverName/:mediaId',
  auth: 'guest',
  query: ThumbnailQuery,
  async handle({ server, params, query, reply }) {
    const image = await readThumbnail(server, await findMedia(server, params, query), query);
    return withMediaHeaders(reply, THUMBNAIL_TYPE, 'thumbnail.webp').send(image);
  },
});

const configs = (
  [
    ['v1', '/media/config'],
    ['media', '/config'],
  ] as const
).map(([under, path]) =>
  route({
    method: 'GET',
    under,
    path,
    auth: 'guest',
    handle: ({ server }) => ({ 'm.upload.size': server.settings.maxUploadBytes }),
  }),
);

export const mediaRoutes = [download, thumbnail, ...configs];
