import type { Selectable } from 'kysely';
import type { Database } from '../../database/database.js';
import { selectPage, type Page, type PageQuery } from '../../database/pagination.js';
import type { Submissions } from '../../database/tables.generated.js';
import { ApiError } from '../../errors/api-error.js';
import type { SubmissionByKind, SubmissionKind } from './schemas.js';

export type SubmissionRow = Selectable<Submissions>;

/** Clients choose `id`, so it identifies a submission only with its user and kind. */
export interface SubmissionKey {
  userId: string;
  kind: SubmissionKind;
  id: string;
}

/** The request schema of `Kind` validated the columns; its response schema omits the unused ones. */
export function convertRow<Kind extends SubmissionKind>(
  row: SubmissionRow,
): SubmissionByKind[Kind] {
  const { userId, kind, contentHash, version, ...columns } = row;
  const submission: object = {
    ...columns,
    type: row.category,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
  return submission as SubmissionByKind[Kind];
}

export function findSubmissionRow(
  database: Database,
  { userId, kind, id }: SubmissionKey,
): Promise<SubmissionRow | undefined> {
  return database
    .selectFrom('submissions')
    .selectAll()
    .where('userId', '=', userId)
    .where('kind', '=', kind)
    .where('id', '=', id.toLowerCase())
    .executeTakeFirst();
}

export async function getSubmission<Kind extends SubmissionKind>(
  database: Database,
  userId: string,
  kind: Kind,
  id: string,
): Promise<SubmissionByKind[Kind]> {
  const row = await findSubmissionRow(database, { userId, kind, id });
  if (!row) {
    throw new ApiError('not_found', `The user has no ${kind} submission ${id}`);
  }
  return convertRow<Kind>(row);
}

export async function listSubmissions<Kind extends SubmissionKind>(
  database: Database,
  userId: string,
  kind: Kind,
  pageQuery: PageQuery,
): Promise<Page<SubmissionByKind[Kind]>> {
  const query = database
    .selectFrom('submissions')
    .selectAll()
    .where('userId', '=', userId)
    .where('kind', '=', kind as SubmissionKind);
  const { items, nextCursor } = await selectPage(query, pageQuery);
  return { items: items.map(convertRow<Kind>), nextCursor };
}
