import type { ReactNode } from 'react';
import { readAttachment } from '@/protocol/attachments';
import type { JsonObject } from '@/protocol/json';
import { OpensViewer } from './OpensViewer';
import { PreviewImage } from './PreviewImage';

/** A picture or video as one square of a grid. */
export function AttachmentTile({
  content,
  size,
}: {
  content: JsonObject;
  size: number;
}): ReactNode {
  const attachment = readAttachment(content);
  return (
    <OpensViewer
      attachment={attachment}
      className="overflow-hidden rounded-lg"
      style={{ width: size, height: size }}
    >
      <PreviewImage attachment={attachment} />
    </OpensViewer>
  );
}
