import { normalizeText } from '@/domain/input/match-text';

/** Each group lists spellings that people use for one another. */
const EQUIVALENT_PHRASES = [
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
];

/** Abbreviations that are not a prefix of the phrase; a prefix matches without a variant. */
const ABBREVIATIONS = {
  'air force base': 'afb',
  'space force base': 'sfb',
  'naval air station': 'nas',
  'joint base': 'jb',
  township: 'twp',
  heights: 'hts',
};

const REPLACEMENTS = [
  ...EQUIVALENT_PHRASES.flatMap(([short = '', long = '']) => [
    [short, long],
    [long, short],
  ]),
  ...Object.entries(ABBREVIATIONS),
].map(([phrase, replacement = '']) => ({ pattern: new RegExp(`\\b${phrase}\\b`, 'g'), replacement }));

/** The normalized spellings under which `name` is indexed, such as "mclean" and "mc lean" for "McLean". */
export function listNameVariants(name: string): string[] {
  const spellings = [
    name,
    name.replace(/([a-z])([A-Z])|\b([OdD])['’]/g, '$1$3 $2'),
    name.replace(/^(La|Le|De|Du|Mc) /, '$1'),
  ];
  const variants = new Set(spellings.map(normalizeText));
  for (const { pattern, replacement } of REPLACEMENTS) {
    for (const variant of [...variants]) variants.add(variant.replace(pattern, replacement));
  }
  return [...variants];
}
