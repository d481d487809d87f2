import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { Type, type Static, type TSchema } from 'typebox';
import { Nullable } from '../schemas/builders.js';

export const PageLimit = Type.Integer({ minimum: 1, maximum: 100 });
export const DEFAULT_PAGE_LIMIT = 20;

export const PageQuery = Type.Object({
  cursor: Type.Optional(Type.String({ pattern: '^\\d{1,13}_[0-9a-f-]{36}$', maxLength: 50 })),
  limit: Type.Optional(PageLimit),
});
export type PageQuery = Static<typeof PageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function PageOf<Item extends TSchema>(
  item: Item,
): Type.TObject<{ items: Type.TArray<Item>; nextCursor: Type.TUnsafe<string | null> }> {
  return Type.Object({ items: Type.Array(item), nextCursor: Nullable(Type.String()) });
}

/** Runs a single-table `query` as one keyset page, newest `createdAt` first. */
export async function selectPage<
  Tables,
  Table extends keyof Tables,
  Row extends { id: string; createdAt: Date },
>(
  query: SelectQueryBuilder<Tables, Table, Row>,
  { cursor, limit = DEFAULT_PAGE_LIMIT }: PageQuery,
): Promise<Page<Row>> {
  let pageQuery = query
    .orderBy(sql`created_at`, 'desc')
    .orderBy(sql`id`, 'desc')
    .limit(limit + 1);
  if (cursor) {
    const [timestamp, id] = cursor.split('_');
    const createdAt = new Date(Number(timestamp));
    pageQuery = pageQuery.where(
      sql<SqlBool>`(created_at < ${createdAt} OR (created_at = ${createdAt} AND id < ${id}))`,
    );
  }
  const rows: Row[] = await pageQuery.execute();
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastRow ? `${lastRow.createdAt.getTime()}_${lastRow.id}` : null,
  };
}
