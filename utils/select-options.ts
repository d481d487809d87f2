import type { Language, LocalizedText } from '@/types/api';
import { sortByText } from './sort-by-text';

/** Converts an agency's named values to a SelectField's options, in alphabetical order. */
export function listSelectOptions(
  namedValues: { id: string; name: LocalizedText }[],
  language: Language,
): { value: string; label: string }[] {
  const options = namedValues.map(({ id, name }) => ({ value: id, label: name[language] }));
  return sortByText(options, (option) => option.label, language);
}
