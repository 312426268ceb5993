import { minorDigits, priceCap } from '../money/currencies';
import type { Language, Skill } from '../primitives';
import type { ServiceDraft } from './schemas';

type Words = readonly [fr: string, en: string];
type Cell = readonly [euros: number, minutes: number] | null;

interface Grid {
  rows: readonly Words[];
  /** Left out by a plain list. */
  columns?: readonly Words[];
  cells: readonly (readonly Cell[])[];
}

export interface Template {
  name: Words;
  skill: Skill;
  /** With a grid, those of its first cell, which is the cheapest and the shortest. */
  minutes: number;
  euros: number;
  redoAfterWeeks?: number;
  grid?: Grid;
  /** Packs of extensions that the client brings. */
  packs?: number;
  addOns?: readonly (keyof typeof ADD_ONS)[];
}

// prettier-ignore
const SIZE_BY_LENGTH: Grid = {
  rows: [['Jumbo', 'Jumbo'], ['Medium', 'Medium'], ['Small', 'Small'], ['Micro', 'Micro']],
  columns: [['Carré', 'Bob'], ['Milieu du dos', 'Mid-back'], ['Bas du dos', 'Waist'], ['Hanches', 'Hip']],
  cells: [
    [[40, 150], [50, 180], [60, 210],  [70, 240]],
    [[60, 240], [70, 300], [80, 330],  [90, 360]],
    [[70, 300], [90, 360], [100, 420], [115, 480]],
    [null,      [110, 450], [120, 510], null],
  ],
};

const NUMBER_OF_LOCS: Grid = {
  rows: [
    ['Moins de 50 locks', 'Under 50 locs'],
    ['50 à 70 locks', '50 to 70 locs'],
    ['70 à 90 locks', '70 to 90 locs'],
    ['Plus de 90 locks', 'Over 90 locs'],
  ],
  cells: [[[55, 90]], [[65, 120]], [[80, 150]], [[95, 180]]],
};

const ADD_ONS = {
  wash: { name: ['Shampoing et séchage', 'Wash and dry'], euros: 20, minutes: 30 },
  takeDown: { name: ['Dépose', 'Take-down'], euros: 30, minutes: 60 },
  trim: { name: ['Coupe des pointes', 'Trim'], euros: 10, minutes: 15 },
  beads: { name: ['Perles', 'Beads'], euros: 5, minutes: 15 },
  curledEnds: { name: ['Pointes bouclées', 'Curled ends'], euros: 5, minutes: 15 },
} as const;

const PREPARATION: Words = [
  'Démêlez les cheveux, sans produit. Lavez-les et séchez-les, sauf si un shampoing est prévu.',
  'Detangle the hair and use no product. Wash and blow-dry it, unless you have booked a wash.',
];

/** Starting values for a menu in France. Prices are for labour alone, and most times are estimates. */
// prettier-ignore
export const TEMPLATES = {
  knotless:          { name: ['Knotless', 'Knotless braids'],                        skill: 'braids',            minutes: 150, euros: 40,  redoAfterWeeks: 6, packs: 5, addOns: ['wash', 'takeDown', 'curledEnds'], grid: SIZE_BY_LENGTH },
  boxBraids:         { name: ['Box braids', 'Box braids'],                           skill: 'braids',            minutes: 300, euros: 80,  redoAfterWeeks: 6, packs: 5, addOns: ['wash', 'takeDown', 'curledEnds'] },
  bohoKnotless:      { name: ['Knotless boho', 'Boho knotless'],                     skill: 'braids',            minutes: 360, euros: 100, redoAfterWeeks: 5, packs: 5, addOns: ['wash', 'takeDown'] },
  frenchCurl:        { name: ['Tresses French curl', 'French curl braids'],          skill: 'braids',            minutes: 360, euros: 110, redoAfterWeeks: 5, packs: 5, addOns: ['wash', 'takeDown'] },
  fulani:            { name: ['Tresses fulani', 'Fulani braids'],                    skill: 'braids',            minutes: 270, euros: 85,  redoAfterWeeks: 5, packs: 4, addOns: ['wash', 'takeDown', 'beads'] },
  cornrows:          { name: ['Nattes collées', 'Cornrows'],                         skill: 'braids',            minutes: 60,  euros: 35,  redoAfterWeeks: 2,           addOns: ['wash'] },
  feedInCornrows:    { name: ['Nattes collées avec mèches', 'Feed-in cornrows'],     skill: 'braids',            minutes: 150, euros: 55,  redoAfterWeeks: 3, packs: 2, addOns: ['wash', 'beads'] },
  childrensBraids:   { name: ['Tresses enfant', 'Children’s braids'],                skill: 'braids',            minutes: 90,  euros: 35,  redoAfterWeeks: 2,           addOns: ['wash', 'beads'] },
  crochetBraids:     { name: ['Crochet braids', 'Crochet braids'],                   skill: 'braids',            minutes: 150, euros: 60,  redoAfterWeeks: 5, packs: 5, addOns: ['wash', 'takeDown'] },
  twoStrandTwists:   { name: ['Vanilles', 'Two-strand twists'],                      skill: 'twists',            minutes: 120, euros: 45,  redoAfterWeeks: 2,           addOns: ['wash', 'trim'] },
  senegaleseTwists:  { name: ['Vanilles avec mèches', 'Senegalese twists'],          skill: 'twists',            minutes: 300, euros: 85,  redoAfterWeeks: 6, packs: 5, addOns: ['wash', 'takeDown'] },
  passionTwists:     { name: ['Passion twists', 'Passion twists'],                   skill: 'twists',            minutes: 300, euros: 95,  redoAfterWeeks: 5, packs: 6, addOns: ['wash', 'takeDown'] },
  fauxLocs:          { name: ['Fausses locks', 'Faux locs'],                         skill: 'locs',              minutes: 300, euros: 100, redoAfterWeeks: 6, packs: 6, addOns: ['wash', 'takeDown'] },
  starterLocs:       { name: ['Départ de locks', 'Starter locs'],                    skill: 'locs',              minutes: 240, euros: 100, redoAfterWeeks: 5,           addOns: ['wash'] },
  retwist:           { name: ['Reprise des racines', 'Loc retwist'],                 skill: 'locs',              minutes: 90,  euros: 55,  redoAfterWeeks: 5,           addOns: ['wash'], grid: NUMBER_OF_LOCS },
  crochetUpkeep:     { name: ['Reprise au crochet', 'Crochet maintenance'],          skill: 'locs',              minutes: 180, euros: 95,  redoAfterWeeks: 7,           addOns: ['wash'] },
  microlocs:         { name: ['Resserrage de microlocks', 'Microlocs retightening'], skill: 'locs',              minutes: 240, euros: 100, redoAfterWeeks: 5,           addOns: ['wash'] },
  deepConditioning:  { name: ['Soin profond', 'Deep conditioning'],                  skill: 'natural_treatment', minutes: 90,  euros: 55,  redoAfterWeeks: 3,           addOns: ['trim'] },
  curlDefinition:    { name: ['Définition des boucles', 'Curl definition'],          skill: 'natural_treatment', minutes: 90,  euros: 65,                               addOns: ['trim'] },
  dryCut:            { name: ['Coupe à sec', 'Dry cut'],                             skill: 'cut',               minutes: 45,  euros: 35,  redoAfterWeeks: 10 },
  colour:            { name: ['Coloration', 'Colour'],                               skill: 'colour',            minutes: 120, euros: 75,  redoAfterWeeks: 6 },
  sewIn:             { name: ['Tissage', 'Sew-in'],                                  skill: 'other',             minutes: 180, euros: 70,  redoAfterWeeks: 6, packs: 3, addOns: ['wash', 'takeDown'] },
  silkPress:         { name: ['Silk press', 'Silk press'],                           skill: 'other',             minutes: 120, euros: 70,                               addOns: ['trim'] },
  consultation:      { name: ['Diagnostic capillaire', 'Consultation'],              skill: 'other',             minutes: 30,  euros: 20 },
} as const satisfies Record<string, Template>;

export type TemplateKey = keyof typeof TEMPLATES;
export const TEMPLATE_KEYS = Object.keys(TEMPLATES) as TemplateKey[];

/**
 * A service made from a template, by default at its price in euros. Given her own starting price,
 * the grid follows in proportion, in whole units of her currency.
 */
export function draftFromTemplate(
  key: TemplateKey,
  language: Language,
  { priceCents, currency } = { priceCents: TEMPLATES[key].euros * 100, currency: 'EUR' },
): ServiceDraft {
  const template: Template = TEMPLATES[key];
  const { rows = [], columns, cells = [] } = template.grid ?? {};
  const say = ([fr, en]: Words) => (language === 'fr' ? fr : en);
  const unit = 10 ** minorDigits(currency);
  const scaled = (euros: number) =>
    euros === template.euros
      ? priceCents
      : Math.min(
          Math.round((priceCents * euros) / template.euros / unit) * unit,
          priceCap(currency),
        );

  return {
    name: say(template.name),
    skill: template.skill,
    durationMin: template.minutes,
    priceCents,
    variants: rows.flatMap((row, rowIndex) =>
      (cells[rowIndex] ?? []).flatMap((cell, columnIndex) => {
        if (!cell) return [];
        const column = columns?.[columnIndex];
        return {
          row: say(row),
          column: column ? say(column) : null,
          priceCents: scaled(cell[0]),
          durationMin: cell[1],
        };
      }),
    ),
    addOns: (template.addOns ?? []).map((addOn) => {
      const { name, euros, minutes } = ADD_ONS[addOn];
      // A wash costs the same whichever style follows it, so in euros its price stays put.
      const price = currency === 'EUR' ? euros * 100 : scaled(euros);
      return { name: say(name), priceCents: price, durationMin: minutes };
    }),
    description: '',
    hair: template.packs ? 'brought' : 'none',
    hairPacks: template.packs ?? null,
    preparation: template.packs || template.skill === 'braids' ? say(PREPARATION) : '',
    redoAfterWeeks: template.redoAfterWeeks ?? null,
  };
}
