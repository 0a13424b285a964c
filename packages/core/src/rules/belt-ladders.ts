import { findPresetDiscipline, type PresetDiscipline } from './disciplines';

export const NO_BELT = 'Sem graduação';
export const MAX_DEGREE = 10;

export interface BeltPreset {
  name: string;
  minDegree: number;
  maxDegree: number;
  /** One colour, or two that alternate in blocks. */
  colors: string[];
  stripeColor?: string;
  tipColor?: string;
  barColor?: string;
}

export interface BeltLadder {
  /** Lowest first. Empty where the belt is free text. */
  belts: BeltPreset[];
  beltNoun: 'faixa' | 'prajied' | 'corda';
  degreeNoun: 'grau' | 'dan';
}

const COLORS = {
  Branca: '#F7F5EF',
  Cinza: '#8A8D93',
  Amarela: '#F2C230',
  Laranja: '#E8792B',
  Verde: '#2E8B4F',
  Azul: '#2456B3',
  'Azul-clara': '#6DB3E8',
  'Azul-escura': '#1B2F7A',
  Roxa: '#6B3FA0',
  Marrom: '#6B4226',
  Preta: '#17171A',
  Vermelha: '#C0271F',
};

type ColorName = keyof typeof COLORS;

function defineBelt(color: ColorName, overrides: Partial<BeltPreset> = {}): BeltPreset {
  return { name: color, minDegree: 0, maxDegree: 0, colors: [COLORS[color]], ...overrides };
}

function defineBelts(colors: ColorName[], overrides?: Partial<BeltPreset>): BeltPreset[] {
  return colors.map((color) => defineBelt(color, overrides));
}

function defineCoralBelt(color: ColorName, minDegree: number, maxDegree: number): BeltPreset {
  const name = `Vermelha e ${color.toLowerCase()}`;
  return { name, minDegree, maxDegree, colors: [COLORS.Vermelha, COLORS[color]] };
}

/** Each colour, then the same with the tip of the next one. The last tip is black. */
function defineTippedBelts(colors: ColorName[]): BeltPreset[] {
  return colors.flatMap((color, index) => {
    const tip = colors[index + 1] ?? 'Preta';
    const name = `${color} ponta ${tip.toLowerCase()}`;
    return [defineBelt(color), defineBelt(color, { name, tipColor: COLORS[tip] })];
  });
}

function defineDanLadder(colorBelts: BeltPreset[], maxDegree = MAX_DEGREE): BeltLadder {
  const belts = [...colorBelts, defineBelt('Preta', { minDegree: 1, maxDegree })];
  return { belts, beltNoun: 'faixa', degreeNoun: 'dan' };
}

const CHILD_BELT = { maxDegree: MAX_DEGREE, barColor: COLORS.Preta };

export const JIU_JITSU_CHILD_LADDER: BeltLadder = {
  beltNoun: 'faixa',
  degreeNoun: 'grau',
  belts: [
    defineBelt('Branca', CHILD_BELT),
    ...(['Cinza', 'Amarela', 'Laranja', 'Verde'] as const).flatMap((color) => [
      defineBelt(color, { ...CHILD_BELT, name: `${color} e branca`, stripeColor: COLORS.Branca }),
      defineBelt(color, CHILD_BELT),
      defineBelt(color, { ...CHILD_BELT, name: `${color} e preta`, stripeColor: COLORS.Preta }),
    ]),
  ],
};

const FREE_TEXT_LADDER: BeltLadder = { belts: [], beltNoun: 'faixa', degreeNoun: 'grau' };

const KICKBOXING_LADDER = defineDanLadder(
  defineBelts(['Branca', 'Amarela', 'Laranja', 'Verde', 'Azul', 'Marrom']),
);

const LADDERS: Record<PresetDiscipline, BeltLadder | null> = {
  'Jiu-Jitsu': {
    beltNoun: 'faixa',
    degreeNoun: 'grau',
    belts: [
      ...defineBelts(['Branca', 'Azul', 'Roxa', 'Marrom'], {
        maxDegree: 4,
        barColor: COLORS.Preta,
      }),
      defineBelt('Preta', { maxDegree: 6, barColor: COLORS.Vermelha }),
      defineCoralBelt('Preta', 7, 7),
      defineCoralBelt('Branca', 8, 8),
      defineBelt('Vermelha', { minDegree: 9, maxDegree: 10 }),
    ],
  },
  Judô: {
    beltNoun: 'faixa',
    degreeNoun: 'dan',
    belts: [
      ...defineBelts(['Branca', 'Cinza', 'Azul', 'Amarela', 'Laranja', 'Verde', 'Roxa', 'Marrom']),
      defineBelt('Preta', { minDegree: 1, maxDegree: 5 }),
      defineCoralBelt('Branca', 6, 8),
      defineBelt('Vermelha', { minDegree: 9, maxDegree: 10 }),
    ],
  },
  Karatê: defineDanLadder(
    defineBelts(['Branca', 'Amarela', 'Vermelha', 'Laranja', 'Verde', 'Roxa', 'Marrom']),
  ),
  'Muay Thai': {
    beltNoun: 'prajied',
    degreeNoun: 'grau',
    belts: [
      ...defineTippedBelts(['Branca', 'Vermelha', 'Azul-clara', 'Azul-escura']),
      defineBelt('Preta'),
    ],
  },
  Taekwondo: defineDanLadder(
    defineTippedBelts(['Branca', 'Amarela', 'Verde', 'Azul', 'Vermelha']),
    9,
  ),
  Kickboxing: KICKBOXING_LADDER,
  'Krav Maga': KICKBOXING_LADDER,
  'Luta Livre': defineDanLadder(
    defineBelts(['Branca', 'Amarela', 'Laranja', 'Azul', 'Roxa', 'Marrom']),
  ),
  Capoeira: { ...FREE_TEXT_LADDER, beltNoun: 'corda' },
  Boxe: null,
  MMA: null,
  Wrestling: null,
};

/** Null for a discipline that has no gradings. */
export function getBeltLadder(discipline: string): BeltLadder | null {
  const preset = findPresetDiscipline(discipline);
  return preset ? LADDERS[preset] : FREE_TEXT_LADDER;
}

/** The first two colours that a free-text belt names, in either gender: "Verde e amarelo". */
export function inferBeltColors(belt: string): string[] {
  const toStem = (word: string) => word.toLowerCase().replace(/[ao]$/, '');
  const colorsByStem = new Map(Object.entries(COLORS).map(([name, hex]) => [toStem(name), hex]));
  return belt
    .split(/[\s,/-]+/)
    .flatMap((word) => colorsByStem.get(toStem(word)) ?? [])
    .slice(0, 2);
}
