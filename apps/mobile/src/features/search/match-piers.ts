import { foldName } from '@river-ferry/domain/look-alikes';

interface Named {
  name: string;
  nameEn: string;
}

/** Piers with every typed word in their name, in either language. Names that begin with the text come first. */
export function matchPiers<Pier extends Named>(piers: readonly Pier[], typed: string): Pier[] {
  const wanted = foldName(typed);
  const words = wanted.split(' ');
  const namesOf = ({ name, nameEn }: Named): string[] => [foldName(name), foldName(nameEn)];
  const beginsWithIt = (pier: Named): boolean => namesOf(pier).some((name) => name.startsWith(wanted));
  const found = piers.filter((pier) => namesOf(pier).some((name) => words.every((word) => name.includes(word))));
  return [...found.filter(beginsWithIt), ...found.filter((pier) => !beginsWithIt(pier))];
}
