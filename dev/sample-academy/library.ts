import { noteRoutes, type NoteContent } from '@diario/core/api/notes';
import {
  techniqueRoutes,
  type Technique,
  type TechniqueContent,
} from '@diario/core/api/techniques';
import type { SampleContext } from './context';
import { drawPicture, type PoseName } from './pictures';
import type { SampleUser } from './sample-server';
import techniquesJson from './techniques.json' with { type: 'json' };

interface SampleTechnique extends TechniqueContent {
  isFavorite?: boolean;
  pose?: PoseName;
  /** Names of other techniques, as is `counters`. */
  followUps?: string[];
  counters?: string[];
}

const TECHNIQUES = techniquesJson as SampleTechnique[];

const NOTES: NoteContent[] = [
  { kind: 'class', text: 'A professora corrigiu meu quadril: eu começava longe demais.' },
  { kind: 'class', text: 'Vinte repetições de cada lado. O esquerdo ainda sai travado.' },
  { kind: 'sparring', text: 'Entrou duas vezes hoje. Funciona melhor depois de uma finta.' },
  { kind: 'sparring', text: 'Com gente mais pesada, só sai se eu desequilibrar antes.' },
  { kind: 'competition', text: 'Usei na segunda luta do campeonato interno e deu certo.' },
  { kind: 'general', text: 'Perguntar o que fazer quando o adversário recua.' },
];

export async function addTechnique(
  user: SampleUser,
  { pose, followUps, counters, ...content }: SampleTechnique,
): Promise<Technique> {
  const technique = await user.createItem(techniqueRoutes.create, content);
  if (pose) await user.uploadPhoto(technique.id, await drawPicture(pose));
  return technique;
}

function buildLinkNote({ name, discipline }: SampleTechnique): NoteContent {
  const query = new URLSearchParams({ search_query: `${name} ${discipline}` });
  return {
    kind: 'link',
    text: 'Vídeos com variações.',
    url: `https://www.youtube.com/results?${query}`,
  };
}

/** `techniques` holds the saved rows in the order of `TECHNIQUES`. */
async function linkTechniques(owner: SampleUser, techniques: Technique[]): Promise<void> {
  const findIds = (names: string[] = []) =>
    techniques.filter(({ name }) => names.includes(name)).map(({ id }) => id);
  for (const [index, { followUps, counters }] of TECHNIQUES.entries()) {
    if (!followUps && !counters) continue;
    const links = { followUpIds: findIds(followUps), counterIds: findIds(counters) };
    await owner.callRoute(techniqueRoutes.update, { id: techniques[index].id, ...links });
  }
}

/** Spreads the owner's techniques over the period. The returned list grows as they are saved. */
export function scheduleLibrary({ owner, timeline, random }: SampleContext): Technique[] {
  const techniques: Technique[] = [];
  TECHNIQUES.forEach((sample, index) => {
    const daysAgo = Math.ceil(timeline.dayCount * (1 - index / TECHNIQUES.length));
    timeline.scheduleOnDay(daysAgo, async () => techniques.push(await addTechnique(owner, sample)));

    const notes = NOTES.filter(() => random.nextInteger(1, sample.isFavorite ? 2 : 6) === 1);
    if (sample.pose) notes.push(buildLinkNote(sample));
    for (const note of notes) {
      timeline.scheduleOnDay(random.nextInteger(1, daysAgo), () =>
        owner.createItem(noteRoutes.create, { ...note, techniqueId: techniques[index].id }),
      );
    }
  });
  timeline.scheduleOnDay(1, () => linkTechniques(owner, techniques));
  return techniques;
}
