const fold = (text: string) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

/** Finds the items that hold every typed word, whatever the case or accents. */
export function searchIn<T>(items: readonly T[], textOf: (item: T) => string) {
  let texts: string[] | undefined;
  return (typed: string): readonly T[] => {
    const words = fold(typed).split(/\s+/).filter(Boolean);
    if (words.length === 0) return items;
    const folded = (texts ??= items.map((item) => fold(textOf(item))));
    return items.filter((_, index) => words.every((word) => folded[index]?.includes(word)));
  };
}
