import { hash } from 'node:crypto';
import type { FastifyContextConfig } from 'fastify';
import { runTransaction } from '../../database/transaction.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../errors/api-error.js';
import { attachPhoto, getPhotoContent } from '../photos/repository.js';
import { lockUser } from '../profile/repository.js';
import { CONTRACT_BY_KIND, type GatewaySubmission, type SubmissionContent } from './gateway.js';
import {
  convertRow,
  findSubmissionRow,
  type SubmissionKey,
  type SubmissionRow,
} from './repository.js';
import type { SubmissionByKind, SubmissionKind } from './schemas.js';

/** The `config` of each route that calls `createSubmission`. */
export const SUBMISSION_ROUTE_CONFIG: FastifyContextConfig = {
  rateLimit: 'submission',
  errorCodes: ['not_found', 'submission_id_conflict', 'agency_unavailable'],
};

export type SubmissionInput = Partial<SubmissionContent> &
  Pick<SubmissionContent, 'agency' | 'category' | 'text'> & {
    id: string;
    /** Names the verified person to the agency, in place of the user's id. */
    subjectId?: string;
  };

function normalizeContent(input: SubmissionInput): SubmissionContent {
  const { agency, category, text, lat = null, lng = null, photoId } = input;
  return { agency, category, text: text.trim(), lat, lng, photoId: photoId?.toLowerCase() ?? null };
}

function hashContent({ agency, category, text, lat, lng, photoId }: SubmissionContent): string {
  return hash('sha256', JSON.stringify([agency, category, text, lat, lng, photoId]));
}

/** Stores the agency's copy, which is that of an earlier request if its response was lost. */
function storeSubmission(
  { database, clock }: Dependencies,
  key: SubmissionKey,
  { content, ...statusColumns }: GatewaySubmission,
): Promise<SubmissionRow> {
  return runTransaction(database, async (transaction) => {
    await lockUser(transaction, key.userId);
    const concurrentRow = await findSubmissionRow(transaction, key);
    if (concurrentRow) {
      return concurrentRow;
    }
    const { photoId } = content;
    const hasPhoto = photoId !== null && (await attachPhoto(transaction, key.userId, photoId));
    const now = clock.now();
    const row = {
      ...key,
      ...content,
      ...statusColumns,
      photoId: hasPhoto ? photoId : null,
      contentHash: hashContent(content),
      createdAt: now,
      updatedAt: now,
    };
    await transaction.insertInto('submissions').values(row).execute();
    return row;
  });
}

/** Idempotent on `input.id`. A repeat with other content is a conflict, so no edit is lost unseen. */
export async function createSubmission<Kind extends SubmissionKind>(
  dependencies: Dependencies,
  userId: string,
  kind: Kind,
  input: SubmissionInput,
): Promise<SubmissionByKind[Kind]> {
  const { database, agencyGateway } = dependencies;
  const key = { userId, kind, id: input.id.toLowerCase() };
  const content = normalizeContent(input);

  let row = await findSubmissionRow(database, key);
  if (!row) {
    const photo = content.photoId ? await getPhotoContent(database, userId, content.photoId) : null;
    const gatewaySubmission = await agencyGateway.call(CONTRACT_BY_KIND[kind].createOperation, {
      id: key.id,
      submitterId: input.subjectId ?? userId,
      content,
      photoBase64: photo?.toString('base64') ?? null,
    });
    row = await storeSubmission(dependencies, key, gatewaySubmission);
  }

  if (row.contentHash !== hashContent(content)) {
    throw new ApiError('submission_id_conflict', `id ${key.id} was submitted with other content`, {
      params: { number: row.number },
    });
  }
  return convertRow<Kind>(row);
}
