import type { Language } from '@/types/api';

/** Returns a sorted copy. On Android, `localeCompare` would build a collator for each comparison. */
export function sortByText<Item>(
  items: Item[],
  getText: (item: Item) => string,
  language: Language,
): Item[] {
  const collator = new Intl.Collator(language);
  return [...items].sort((first, second) => collator.compare(getText(first), getText(second)));
}
