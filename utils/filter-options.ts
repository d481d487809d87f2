import type { Language, Schema } from '@/types/api';
import type { FilterOption } from '@/types/directory';

/** Converts an agency's options to a picker's, in alphabetical order. */
export function listAgencyOptions(
  options: Schema<'DirectoryOption'>[],
  language: Language,
): FilterOption<string>[] {
  return options
    .map(({ id, name }) => ({ value: id, label: name[language] }))
    .sort((first, second) => first.label.localeCompare(second.label, language));
}
