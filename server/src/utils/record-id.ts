import { v5 as createNameBasedUuid } from 'uuid';

/** Stored ids derive from this value, so it must never change. */
const RECORD_ID_NAMESPACE = '6f0e3f0c-52c4-4d0b-9c1f-7d3b8a5e2c41';

/** Derives a stable id from an agency's reference, so that an upsert needs only the primary key. */
export function deriveRecordId(recordType: string, agency: string, reference: string): string {
  return createNameBasedUuid(`${recordType}:${agency}:${reference}`, RECORD_ID_NAMESPACE);
}
