/** The vocabulary of drug names: the words around an ingredient that say how it is packaged, released or taken. */

const words = (list: string): ReadonlySet<string> => new Set(list.split(/\s+/));

/** Salts and hydrates, which do not make a different medicine. */
export const SALTS =
  words(`acetate anhydrous besylate bitartrate bromide calcium citrate dihydrate dihydrochloride dipropionate
  disodium fumarate hbr hcl hemihydrate hyclate hydrobromide hydrochloride magnesium maleate medoxomil mesylate mono
  monohydrate na oxalate phosphate potassium prop propionate sesquihydrate sod sodium succ succinate sul sulf sulfate tart
  tartrate tosylate trihydrate axetil benzoate bisulfate camsylate chloride choline cilexetil decanoate dimeglumine
  dimesylate diphosphate ditosylate erbumine esylate etexilate gluconate hemifumarate isethionate lactate malate meglumine
  methylsulfate nitrate olamine pamoate propanediol proxetil acetonide tromethamine valerate`);

/** After one of these, the salt is the medicine: potassium chloride is not potassium citrate. */
export const MINERALS = words(
  'aluminum ammonium calcium ferric ferrous magnesium potassium sodium zinc',
);

/** Dose forms, units and filler. */
export const PACKAGING =
  words(`act actuat actuation aer aerosol auto by cap caplet caplets caps capsule capsules chew chewable
  coated concentrate cp delayed disintegrating dose drop drops dry elixir extended film filled for g gm gram hour hr hrs
  in injector iu kit liq liquid lozenge mcg meq metered mg ml of oral orally pack packet pellets per powder prefilled
  release sol soln solution spray susp suspension sustained syrup system tab tablet tablets tabs tb ug unit units unt usp`);

export const ABBREVIATIONS: Readonly<Record<string, string>> = {
  hctz: 'hydrochlorothiazide',
  apap: 'acetaminophen',
};

/** Tried in order. Each is a label and the words that mean it. */
export const RELEASES: readonly (readonly [string, RegExp])[] = [
  ['SR', /\b(sr|12 ?h(ou)?r|sustained release)\b/],
  [
    'ER',
    /\b(er|xr|xl|cr|la|cd|24 ?h(ou)?r|(extended|controlled) release)\b|(?<=metoprolol )succ(inate)?\b/,
  ],
  ['DR', /\b(dr|ec|delayed release|enteric)\b/],
  ['ODT', /\b(odt|disintegrating)\b/],
];

/** Ways of taking a medicine other than by mouth. */
export const ROUTES: readonly (readonly [string, RegExp])[] = [
  ['eye', /\b(ophthalmic|ophth|eye)\b/],
  ['ear', /\b(otic|ear)\b/],
  ['nasal', /\bnasal\b/],
  ['rectal', /\b(rectal|suppository|enema)\b/],
  ['vaginal', /\bvaginal\b/],
  ['patch', /\b(patch|transdermal)\b/],
  ['topical', /\b(topical|cream|ointment|lotion|gel|foam|shampoo)\b/],
  ['inhaled', /\b(hfa|inhaler|inhalation|inhalant|inh|neb|nebulizer)\b/],
  [
    'injected',
    /\b(injection|injectable|inj|injector|syringe|vial|(?<!^)pen)\b/,
  ],
];
