import { classMentions, withWiderClasses } from './drug-classes';

interface Evidence {
  /** The FDA's classes, as the drug catalog lists them. */
  listed: string | null;
  /** What the drug's own labels say that it is. */
  ownClasses: readonly string[];
  /** How many labels give it as an example of each class. */
  examples: readonly { drugClass: string; labels: number }[];
}

const STRENGTH = /^(?:strong|moderate|weak) /;

/** Labels disagree on how strongly a drug inhibits or induces an enzyme. The commonest word stands. */
function isOutvoted(
  { drugClass, labels }: Evidence['examples'][number],
  examples: Evidence['examples'],
): boolean {
  const plain = drugClass.replace(STRENGTH, '');
  return (
    plain !== drugClass &&
    examples.some(
      (other) =>
        other.labels > labels &&
        other.drugClass !== plain &&
        other.drugClass.replace(STRENGTH, '') === plain,
    )
  );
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
      ...examples.filter((example) => !isOutvoted(example, examples)).map(({ drugClass }) => drugClass),
    ].flatMap(withWiderClasses),
  );
}
