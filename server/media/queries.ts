import { Type, type Static } from 'typebox';

export const Patience = Type.Object({ timeout_ms: Type.Optional(Type.Integer({ minimum: 0 })) });
export type Patience = Static<typeof Patience>;

export const ThumbnailQuery = Type.Object({
  ...Patience.properties,
  width: Type.Integer({ minimum: 1 }),
  height: Type.Integer({ minimum: 1 }),
  method: Type.Optional(Type.Enum(['crop', 'scale'])),
});
