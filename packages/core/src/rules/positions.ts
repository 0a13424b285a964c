import type { TechniqueType } from '../api/techniques';
import { findPresetDiscipline, type PresetDiscipline } from './disciplines';

/** The positions and the types of technique that an art is expected to cover. */
interface ArtPreset {
  positions: readonly string[];
  types: readonly TechniqueType[];
}

const GRAPPLING_TYPES = ['sweep', 'submission', 'pass', 'takedown', 'defence'] as const;
const STRIKING_TYPES = ['strike', 'combination', 'defence'] as const;

const RANGES = ['Longa distância', 'Média distância', 'Curta distância'];
const GUARDS = ['Guarda fechada', 'Guarda aberta', 'Meia-guarda'];
const PINS = ['Cem quilos', 'Montada', 'Costas', 'Quatro apoios'];

const ART_PRESETS: Record<PresetDiscipline, ArtPreset> = {
  'Jiu-Jitsu': {
    positions: [
      'Em pé',
      ...GUARDS,
      ...PINS,
      'Joelho na barriga',
      'Norte-sul',
      'De La Riva',
      'Guarda aranha',
      'Guarda borboleta',
    ],
    types: GRAPPLING_TYPES,
  },
  'Luta Livre': { positions: ['Em pé', ...GUARDS, ...PINS, '50/50'], types: GRAPPLING_TYPES },
  Judô: {
    positions: ['Em pé', 'Disputa de pegada', 'Transição para o solo', 'Quatro apoios', 'No solo'],
    types: ['takedown', 'combination', 'submission', 'defence'],
  },
  Wrestling: {
    positions: ['Em pé', 'Clinch', 'Por cima', 'Por baixo', 'Quatro apoios'],
    types: ['takedown', 'combination', 'defence'],
  },
  MMA: {
    positions: ['Em pé', 'Clinch', 'Na grade', ...GUARDS, ...PINS],
    types: ['strike', 'combination', 'takedown', 'submission', 'defence'],
  },
  'Muay Thai': {
    positions: [...RANGES, 'Clinch', 'Nas cordas'],
    types: [...STRIKING_TYPES, 'takedown'],
  },
  Boxe: { positions: [...RANGES, 'Clinch', 'Nas cordas'], types: STRIKING_TYPES },
  Kickboxing: { positions: [...RANGES, 'Nas cordas'], types: STRIKING_TYPES },
  Karatê: {
    positions: ['Kamae', 'Zenkutsu-dachi', 'Kokutsu-dachi', 'Kiba-dachi', 'Neko-ashi-dachi'],
    types: [...STRIKING_TYPES, 'takedown'],
  },
  Taekwondo: { positions: ['Base aberta', 'Base fechada', 'Clinch'], types: STRIKING_TYPES },
  Capoeira: {
    positions: ['Ginga', 'Cocorinha', 'Negativa', 'Aú'],
    types: [...STRIKING_TYPES, 'takedown'],
  },
  'Krav Maga': {
    positions: ['De frente', 'De lado', 'Pelas costas', 'Contra a parede', 'No chão'],
    types: [...STRIKING_TYPES, 'takedown'],
  },
};

const GENERIC_PRESET: ArtPreset = {
  positions: ['Em pé', 'Clinch', 'No chão'],
  types: ['strike', 'takedown', 'submission', 'defence'],
};

export function getArtPreset(discipline: string): ArtPreset {
  const presetDiscipline = findPresetDiscipline(discipline);
  return presetDiscipline ? ART_PRESETS[presetDiscipline] : GENERIC_PRESET;
}
