import type { Href } from 'expo-router';
import type { Schema } from '@/types/api';

type RecordReference = Pick<Schema<'Notification'>, 'kind' | 'recordId'>;

/** A flight's recordId is its direction and number: "departure:EK1". */
function getFlightRoute(recordId: string): Href & string {
  const [direction, number] = recordId.split(':');
  return `/flights/${direction}s?number=${number}`;
}

/** The screen that a tap on a notification or push opens. */
export function getRecordRoute({ kind, recordId }: RecordReference): Href & string {
  const id = encodeURIComponent(recordId ?? '');
  switch (kind) {
    case 'payment':
      return `/payments/${id}`;
    case 'bill':
      return '/bills';
    case 'flight':
      return getFlightRoute(recordId ?? '');
    case 'accident':
      return '/accidents';
    case 'security':
      return '/account/devices';
    case 'deadline':
      return '/';
    // A newer server can send a kind that this version does not know.
    default:
      return '/inbox';
  }
}
