import { Type, type Static } from 'typebox';
import { Nullable, StringEnum } from '../../schemas/builders.js';
import { Instant, LocalizedText, Uuid } from '../../schemas/common.js';

/** Security pushes are always on. Flights and accidents are chosen on each phone. */
export const CONFIGURABLE_KINDS = [
  'deadline',
  'bill',
  'fine',
  'payment',
  'visa_application',
  'ticket',
  'maintenance',
  'trade_name',
] as const;

export const ConfigurableKind = StringEnum(CONFIGURABLE_KINDS);

export const NotificationKind = StringEnum(
  [...CONFIGURABLE_KINDS, 'security', 'flight', 'accident'],
  { title: 'NotificationKind' },
);
export type NotificationKind = Static<typeof NotificationKind>;

export const RecordId = Nullable(
  Type.String({ description: 'The record that a tap opens. Its format depends on kind.' }),
);

export const Notification = Type.Object(
  {
    id: Uuid,
    kind: NotificationKind,
    recordId: RecordId,
    title: LocalizedText,
    body: LocalizedText,
    createdAt: Instant,
    readAt: Nullable(Instant),
  },
  { title: 'Notification' },
);
export type Notification = Static<typeof Notification>;

export const NotificationSetting = Type.Object(
  { kind: ConfigurableKind, isPushEnabled: Type.Boolean() },
  { title: 'NotificationSetting' },
);
export type NotificationSetting = Static<typeof NotificationSetting>;
