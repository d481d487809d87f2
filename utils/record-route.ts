import type { Href } from 'expo-router';
import type { Schema } from '@/types/api';
import { getDeadlineRoute } from './deadlines';

export type RecordReference = Pick<Schema<'Notification'>, 'kind' | 'recordId'>;

/** A flight's recordId is its direction and number: "departure:EK1". */
function getFlightRoute(recordId: string): Href & string {
  const [direction, number] = recordId.split(':');
  return `/flights/${direction}s?number=${number}`;
}

/** A reminder's recordId is its deadline's type and target: "fine:dubai:K 48213". */
function getReminderRoute(recordId: string): Href & string {
  const [deadlineType = '', ...targetParts] = recordId.split(':');
  return getDeadlineRoute(deadlineType, targetParts.join(':'));
}

/** The screen that a tap on a notification or push opens. */
export function getRecordRoute({ kind, recordId }: RecordReference): Href & string {
  const id = encodeURIComponent(recordId ?? '');
  switch (kind) {
    case 'payment':
      return `/payments/${id}`;
    // Their recordId is the target of the deadline of the same name.
    case 'bill':
    case 'fine':
      return getDeadlineRoute(kind, recordId ?? '');
    case 'ticket':
      return `/feedback/${id}`;
    case 'maintenance':
      return `/maintenance/${id}`;
    case 'trade_name':
      return '/trade-names';
    case 'visa_application':
      return `/visa-tracking?number=${id}`;
    case 'flight':
      return getFlightRoute(recordId ?? '');
    case 'accident':
      return '/accidents';
    // The only such notification asks the user to verify their ID again.
    case 'security':
      return '/verify-identity';
    case 'deadline':
      return getReminderRoute(recordId ?? '');
    // A newer server can send a kind that this version does not know.
    default:
      return '/inbox';
  }
}
