import { COLUMN_FIELDS, type ColumnField } from '../../api/imports';
import { normalizeCell } from './cell-text';

/** Titles that name a duration in some files and a time of day in others. */
export const AMBIGUOUS_TIME_TITLE = /^(time|horas?|hours?)$/;

/** "Dias" holds a count or a list, and "Dia da semana" may hold the numbers 1 to 7. */
export const NON_DAY_TITLE = /^dias\b|semana|week/;

/** Under these titles, a bare number such as 19 may be a time of day. */
export const TIME_OF_DAY_TITLE = /^(hora|horario|inicio|fim|termino|entrada|saida|start|end)\b/;

export const PERIOD_FIELDS: readonly ColumnField[] = ['monthColumn', 'yearColumn'];

const CLASS_START_TITLE = /\binicio d[ao] (treino|aula)\b|\b(workout|exercise|class) start\b/;

const NOTE_TITLES = [
  /^(observac(ao|oes)|obs|anotac(ao|oes))\b/,
  /^(notas?|notes?|comentarios?|comments?)\b/,
  /\b(descricao|description|notes?|resumo|detalhes|details|conteudo|memo)\b/,
  /^(titulo|title|(tecnicas?|posic(ao|oes))( do dia)?|techniques?)$/,
];

/** Patterns of normalized titles, best match first. */
export const TITLE_PATTERNS: Record<ColumnField, RegExp[]> = {
  dateColumn: [
    /^(datas?|dates?|dt)$/,
    /\b(data|dia) d[ao] (treino|aula|atividade|presenca|check ?in)\b/,
    /\b(workout|activity|class|training|attendance) date\b|^(dia|day)$/,
    /^(datas?|dates?|dt)\b/,
    /^(dias?|day|dd|quando|when)\b/,
    CLASS_START_TITLE,
    /^(start|inicio)\b/,
    /\b(data|date|datetime|timestamp)\b/,
  ],
  monthColumn: [/^(mes|month|mm)\b/],
  yearColumn: [/^(ano|year|aaaa|yyyy)$/],
  disciplineColumn: [
    /\b(modalidades?|disciplinas?|discipline|modality)\b/,
    /^(artes?( marcia(l|is))?|(martial )?arts?|lutas?|esportes?|sports?|estilo|style)$/,
    /^((activity|workout|sport|exercise) type|tipo d[ea] atividade)$/,
    /^(atividade|activity|habito|habit)$/,
  ],
  durationColumn: [
    // Decoded with the wrong character set, "Duração" becomes "dura o" or "duraa a o".
    /\b(duracao|duration|dur|dura o|duraa a o)\b/,
    /^(tempo|min|mins|minutos|minutes|length|carga horaria)( (h|min|s|seg))?$/,
    AMBIGUOUS_TIME_TITLE,
    /^((elapsed|total|training|mat) time|tempo (decorrido|total|de treino|de aula|em))\b/,
    /^(tempo|horas|minutos|moving time)\b|\b(hours|minutes|seconds)\b|^time (h|min|s)$/,
    /^(h|hs|hrs?|(treino|aula|total) (h|min))$|^(total|qtd|quant[oa]s?)( de)? (tempo|horas|minutos)\b/,
  ],
  startTimeColumn: [
    CLASS_START_TITLE,
    /\b(inicio|start|entrada|(hora|horario) inicial)\b|^(de|das|from)$/,
    /^(horario|hora)\b/,
    AMBIGUOUS_TIME_TITLE,
  ],
  endTimeColumn: [
    /\b(fim|termino) d[ao] (treino|aula)\b|\b(workout|exercise|class) end\b/,
    /\b(fim|termino|end|saida|(hora|horario) final)\b|^(ate|final|to)$/,
  ],
  attireColumn: [/^(kimono|quimono|gi|gi no gi|traje|attire)$/],
  noteColumn: NOTE_TITLES,
  extraNoteColumn: NOTE_TITLES,
};

/** "Duração (min)" and "duracaoMin" both become "duracao min". */
export function normalizeTitle(title: string): string {
  return normalizeCell(title.replace(/([a-z]{2})([A-Z][a-z])/g, '$1 $2'))
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
}

/** How many of `cells` are a title for one of `fields`. */
export function countKnownTitles(
  cells: readonly string[],
  fields: readonly ColumnField[] = COLUMN_FIELDS,
): number {
  const patterns = fields.flatMap((field) => TITLE_PATTERNS[field]);
  const titles = cells.filter(Boolean).map(normalizeTitle);
  return titles.filter((title) => patterns.some((pattern) => pattern.test(title))).length;
}
