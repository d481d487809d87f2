import type { Language, Schema } from '@/types/api';
import type { FilterOption } from '@/types/directory';
import { sortByText } from './sort-by-text';

/** Converts an agency's options to a picker's, in alphabetical order. */
export function listAgencyOptions(
  options: Schema<'DirectoryOption'>[],
  language: Language,
): FilterOption<string>[] {
  const pickerOptions = options.map(({ id, name }) => ({ value: id, label: name[language] }));
  return sortByText(pickerOptions, (option) => option.label, language);
}
