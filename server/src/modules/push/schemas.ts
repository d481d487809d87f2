import { Type, type Static } from 'typebox';
import { Nullable } from '../../schemas/builders.js';
import { Uuid } from '../../schemas/common.js';
import { NotificationKind, RecordId } from '../notifications/schemas.js';

export const MAX_MESSAGES_PER_POLL = 50;

export const PushTokenParams = Type.Object({ token: Uuid });

export const PushMessage = Type.Object(
  {
    id: Uuid,
    kind: NotificationKind,
    recordId: RecordId,
    title: Type.String(),
    body: Nullable(Type.String({ description: 'Null unless the content is public.' })),
  },
  { title: 'PushMessage' },
);
export type PushMessage = Static<typeof PushMessage>;

export const PollRequest = Type.Object({
  acknowledgedIds: Type.Array(Uuid, {
    maxItems: MAX_MESSAGES_PER_POLL,
    description: 'The ids of the previous response. Their messages are deleted.',
  }),
});
