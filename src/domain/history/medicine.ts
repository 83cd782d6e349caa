import { formatNdc } from '../drugs/ndc';
import { foldText } from '../shared/wording';
import {
  ABBREVIATIONS,
  MINERALS,
  PACKAGING,
  RELEASES,
  ROUTES,
  SALTS,
} from './drug-words';

export interface DrugIdentity {
  drugName: string | null;
  genericName?: string | null;
  form?: string | null;
  ndc?: string | null;
}

/** One medicine across renewals, strengths and makers. Release forms, routes and combinations have keys of their own. */
export interface Medicine {
  key: string;
  name: string;
}

const STRENGTH =
  /\d[\d.,]*(?:\s*[-/]\s*\d[\d.,]*)*\s*(?:(?:mg|mcg|ug|meq|gm?|iu|units?|unt)\b|%)(?:\s*\/\s*[\d.]*\s*(?:ml|hr|gm?|act\w*|dose)\b)?/gi;
const QUALIFIERS = new RegExp(
  [...RELEASES, ...ROUTES].map(([, pattern]) => pattern.source).join('|'),
  'g',
);

/** Each ingredient of a name, as its words. */
function ingredientsOf(name: string): string[][] {
  const bare = name
    .replace(/\[[^\]]*\]|\([^)]*\)/g, ' ')
    .replace(STRENGTH, ' ')
    // B-12 and #3 are names, not strengths.
    .replace(/\b([a-z])-(\d+)\b/gi, '$1$2')
    .replace(/#(\d)/g, 'no$1')
    .replace(/-release/gi, ' release');
  return bare
    .split(/[-/,;+&]|\b(?:and|with)\b/i)
    .map((part) =>
      foldText(part)
        .replace(QUALIFIERS, ' ')
        .split(' ')
        .filter((word) => /^\p{L}/u.test(word) && !PACKAGING.has(word)),
    )
    .map((part) =>
      part
        .filter(
          (word, index) =>
            index === 0 || !SALTS.has(word) || MINERALS.has(part[0] ?? ''),
        )
        .map((word) =>
          Object.hasOwn(ABBREVIATIONS, word)
            ? (ABBREVIATIONS[word] ?? word)
            : word,
        ),
    )
    .filter((part) => part.length > 0);
}

/** The words of a drug name that name its ingredients or brand: no strength, form, release or salt. */
export const ingredientWords = (name: string): string[] =>
  ingredientsOf(name).flat();

const capitalized = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);

export function medicineOf({
  drugName,
  genericName,
  form,
  ndc,
}: DrugIdentity): Medicine {
  const named = drugName ?? genericName;
  if (!named)
    return {
      key: `ndc ${ndc ?? ''}`,
      name: ndc ? `NDC ${formatNdc(ndc)}` : 'Unknown medicine',
    };

  const described = foldText(
    [drugName, genericName, form].filter(Boolean).join(' '),
  );
  const [release, route] = [RELEASES, ROUTES].map(
    (kinds) => kinds.find(([, pattern]) => pattern.test(described))?.[0],
  );
  const ingredients =
    [...new Set(ingredientWords(genericName ?? named))].sort().join(' ') ||
    foldText(named);
  const title =
    ingredientsOf(named)
      .map((part) => capitalized(part.join(' ')))
      .join(' / ') || named;
  return {
    key: [ingredients, release, route].join('|'),
    name: [title, release, route && `(${route})`].filter(Boolean).join(' '),
  };
}

/** The strength on record, or else the one in the drug's name. */
export function strengthOf({
  drugName,
  strength,
}: {
  drugName: string | null;
  strength: string | null;
}): string | null {
  return (
    strength ?? drugName?.match(STRENGTH)?.join(' / ').toLowerCase() ?? null
  );
}

/** What the bottle says: `Lisinopril 20 mg`. With no name on file, the NDC. */
export function labelOf(
  drug: DrugIdentity & { strength: string | null },
): string {
  const { drugName, genericName, strength } = drug;
  const name = drugName ?? genericName ?? medicineOf(drug).name;
  return strength && name.search(STRENGTH) < 0 ? `${name} ${strength}` : name;
}
