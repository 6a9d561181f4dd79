import { Readable } from 'node:stream';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import { federationRoute } from '@/server/federation/transport/federationRoute';
import type { Homeserver } from '@/server/Homeserver';
import type { Media } from '@/server/media/entities';
import { findMedia } from '@/server/media/findMedia';
import { Patience, ThumbnailQuery } from '@/server/media/queries';
import { readMedia } from '@/server/media/storeMedia';
import { readThumbnail, THUMBNAIL_TYPE } from '@/server/media/thumbnails';
import { writeFilePart } from './multipart';

function sendAsPart(
  reply: FastifyReply,
  contentType: string,
  fileName: string | null,
  content: Readable | Buffer,
): FastifyReply {
  const headers = {
    'Content-Type': contentType,
    // The header's plain form is Latin-1, which not every server reads; this leaves it ASCII.
    'Content-Disposition': contentDisposition(fileName || undefined, {
      fallback: fileName?.replace(/[^ -~]/g, '_'),
    }),
  };
  const { type, body } = writeFilePart(headers, content instanceof Readable ? content : [content]);
  if (content instanceof Readable) reply.raw.once('close', () => content.destroy());
  return reply.type(type).send(Readable.from(body));
}

/** The copies of other servers' files are not passed on. */
function findOwn(server: Homeserver, mediaId: string, patience: Patience): Promise<Media> {
  return findMedia(server, { serverName: server.settings.serverName, mediaId }, patience);
}

export const servedMediaRoutes = [
  federationRoute({
    method: 'GET',
    path: '/v1/media/download/:mediaId',
    query: Patience,
    async handle({ server, params: { mediaId }, query, reply }) {
      const media = await findOwn(server, mediaId, query);
      return sendAsPart(reply, media.contentType, media.fileName, await readMedia(server, media));
    },
  }),
  federationRoute({
    method: 'GET',
    path: '/v1/media/thumbnail/:mediaId',
    query: ThumbnailQuery,
    async handle({ server, params: { mediaId }, query, reply }) {
      const media = await findOwn(server, mediaId, query);
      return sendAsPart(reply, THUMBNAIL_TYPE, null, await readThumbnail(server, media, query));
    },
  }),
];
