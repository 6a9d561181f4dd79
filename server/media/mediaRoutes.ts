import { Type } from 'typebox';
import { MatrixError } from '@/protocol/MatrixError';
import { route } from '@/server/http/route';
import { sendMedia, withMediaHeaders } from './sendMedia';
import { checkUploadSize, findMedia, newMediaId, storeMedia } from './storeMedia';
import { readThumbnail, THUMBNAIL_TYPE } from './thumbnails';

const upload = route({
  method: 'POST',
  under: 'media',
  path: '/upload',
  auth: 'user',
  rate: 'upload',
  stream: true,
  query: Type.Object({ filename: Type.Optional(Type.String({ maxLength: 255 })) }),
  async handle({ server, session, query, request: { headers, raw } }) {
    checkUploadSize(server, Number(headers['content-length'] ?? 0));
    const media = {
      serverName: server.settings.serverName,
      mediaId: newMediaId(),
      uploader: session.userId,
      contentType: headers['content-type'] || 'application/octet-stream',
      fileName: query.filename ?? null,
    };
    try {
      // Destroying the request at the limit would take the connection, and the refusal with it.
      await storeMedia(server, media, raw.iterator({ destroyOnReturn: false }));
    } catch (error) {
      if (raw.errored) throw new MatrixError(400, 'M_UNKNOWN', 'The upload was cut off.');
      raw.resume();
      throw error;
    }
    return { content_uri: `mxc://${media.serverName}/${media.mediaId}` };
  },
});

const download = route({
  method: 'GET',
  under: 'v1',
  path: '/media/download/:serverName/:mediaId/:fileName?',
  auth: 'guest',
  handle: async ({ server, params, reply }) =>
    sendMedia(server, reply, await findMedia(server, params), params.fileName),
});

const thumbnail = route({
  method: 'GET',
  under: 'v1',
  path: '/media/thumbnail/:serverName/:mediaId',
  auth: 'guest',
  query: Type.Object({
    width: Type.Integer({ minimum: 1 }),
    height: Type.Integer({ minimum: 1 }),
    method: Type.Optional(Type.Enum(['crop', 'scale'])),
  }),
  async handle({ server, params, query, reply }) {
    const size = { ...query, method: query.method ?? 'scale' };
    const image = await readThumbnail(server, await findMedia(server, params), size);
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

export const mediaRoutes = [upload, download, thumbnail, ...configs];
