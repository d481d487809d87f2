import { Type, type Static, type TSchema } from 'typebox';
import { PageLimit, PageOf, type Page } from '../../database/pagination.js';
import { AgencyReference, Language, LocalizedText } from '../../schemas/common.js';
import { Coordinates } from '../../schemas/coordinates.js';

/** A filter value that the agency defines, such as a specialty or an area. */
export const DirectoryOption = Type.Object(
  { id: AgencyReference, name: LocalizedText },
  { title: 'DirectoryOption' },
);
export type DirectoryOption = Static<typeof DirectoryOption>;

/** What the detail screen needs to call a site or route to it. */
export const DirectorySite = Type.Object({
  id: AgencyReference,
  name: LocalizedText,
  area: DirectoryOption,
  phone: Type.String(),
  ...Coordinates.properties,
});

export const DirectoryQuery = Type.Object({
  search: Type.Optional(Type.String({ maxLength: 100 })),
  /** Decides the alphabetical order. `search` always matches both languages. */
  language: Type.Optional(Language),
  cursor: Type.Optional(AgencyReference),
  limit: Type.Optional(PageLimit),
});
export type DirectoryQuery = Static<typeof DirectoryQuery>;

export const DirectoryEntryParams = Type.Object({ id: AgencyReference });

export interface DirectoryPage<Entry> extends Page<Entry> {
  totalCount: number;
}

export function DirectoryPageOf<Entry extends TSchema>(
  entry: Entry,
): Type.TUnsafe<DirectoryPage<Static<Entry>>> {
  return Type.Unsafe(Type.Object({ ...PageOf(entry).properties, totalCount: Type.Integer() }));
}
