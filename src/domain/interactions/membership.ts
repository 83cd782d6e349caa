import { classMentions, withWiderClasses } from './drug-classes';

interface Evidence {
  /** The FDA's classes, as the drug catalog lists them. */
  listed: string | null;
  /** What the drug's own labels say that it is. */
  ownClasses: readonly string[];
  /** How many labels give it as an example of each class. */
  examples: readonly { drugClass: string; labels: number }[];
}

/** The classes that a drug is in, by the labels' evidence. */
export function classesOf({
  listed,
  ownClasses,
  examples,
}: Evidence): Set<string> {
  return new Set(
    [
      ...classMentions(listed ?? '').flatMap(({ names }) => names),
      ...ownClasses,
      ...examples.map(({ drugClass }) => drugClass),
    ].flatMap(withWiderClasses),
  );
}
