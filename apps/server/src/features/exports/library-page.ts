import type { Media } from '@diario/core/api/media';
import { NOTE_KIND_LABELS, type TechniqueNote } from '@diario/core/api/notes';
import type { Technique } from '@diario/core/api/techniques';
import { compareNames } from '@diario/core/rules/collation';
import { DEFAULT_TIME_ZONE, toLocalDateInZone } from '@diario/core/rules/dates';
import { formatCount, formatDate } from '@diario/core/rules/format';
import { groupBy } from '@diario/core/rules/group-by';
import { formatMediaDetails, formatMediaName } from '@diario/core/rules/media-text';
import { normalizeForSearch } from '@diario/core/rules/search';
import { formatTechniqueSubtitle } from '@diario/core/rules/technique-text';
import { html, Markup } from './html';
import { PAGE_SCRIPT, PAGE_STYLE } from './library-page-assets';
import { getArchivePaths, type DiaryRows } from './snapshot';

interface Library {
  techniquesById: Map<string, Technique>;
  notesByTechnique: Map<string, TechniqueNote[]>;
  mediaByTechnique: Map<string, Media[]>;
}

function formatInstantDate(instant: Date): string {
  return formatDate(toLocalDateInZone(instant, DEFAULT_TIME_ZONE));
}

/** Oldest first within each technique. */
function groupByTechnique<Row extends Media | TechniqueNote>(rows: readonly Row[]) {
  const sorted = [...rows].sort((first, second) => first.createdAt.localeCompare(second.createdAt));
  return groupBy(sorted, (row) => row.techniqueId);
}

function renderText(text: string | null) {
  return text && html`<div><span class="text">${text}</span></div>`;
}

function renderMedia(media: Media, index: number): Markup {
  const { file, posterFile } = getArchivePaths(media);
  const name = formatMediaName(media, index);
  if (media.kind === 'photo') {
    return html`<a href="${file}"><img src="${file}" alt="${name}" loading="lazy" /></a>`;
  }
  const player =
    media.kind === 'video'
      ? html`<video src="${file}" poster="${posterFile}" preload="none" controls></video>`
      : html`<audio src="${file}" preload="none" controls></audio>`;
  return html`<figure class="${media.kind}">
    ${player}
    <figcaption class="caption">
      <a href="${file}">${name}</a> · ${formatMediaDetails(media)}
    </figcaption>
  </figure>`;
}

function renderNote({ kind, createdAt, text, url }: TechniqueNote): Markup {
  return html`<div class="note">
    <p class="caption">
      <b>${NOTE_KIND_LABELS[kind]}</b> · ${formatInstantDate(new Date(createdAt))}
    </p>
    ${renderText(text)} ${url && html`<a href="${url}" rel="noreferrer">${url}</a>`}
  </div>`;
}

function renderLinks(label: string, ids: readonly string[], { techniquesById }: Library) {
  const links = ids
    .flatMap((id) => techniquesById.get(id) ?? [])
    .map(({ id, name }, index) => html`${index > 0 && ', '}<a href="#${id}">${name}</a>`);
  return links.length > 0 && html`<p class="caption">${label}: ${links}</p>`;
}

function renderTechnique(technique: Technique, library: Library): Markup {
  const { id, name, description, isFavorite, receivedFromName } = technique;
  const media = library.mediaByTechnique.get(id);
  const tags = technique.tags.map((tag) => html`<span>${tag}</span>`);
  const details = [
    formatTechniqueSubtitle(technique),
    isFavorite && 'Favorita',
    receivedFromName && `De ${receivedFromName}`,
  ];
  return html`<article id="${id}">
    <div>
      <h3>${name}</h3>
      <p class="caption">${details.filter(Boolean).join(' · ')}</p>
    </div>
    ${media && html`<div class="media">${media.map(renderMedia)}</div>`} ${renderText(description)}
    ${tags.length > 0 && html`<p class="tags">${tags}</p>`}
    ${renderLinks('Continuações', technique.followUpIds, library)}
    ${renderLinks('Contra-ataques', technique.counterIds, library)}
    ${library.notesByTechnique.get(id)?.map(renderNote).reverse()}
  </article>`;
}

/** One file that needs no network. Its media are the archive's own files, by relative path. */
export function renderLibraryPage(diary: DiaryRows, exportedAt: Date): string {
  const library: Library = {
    techniquesById: new Map(diary.techniques.map((technique) => [technique.id, technique])),
    notesByTechnique: groupByTechnique(diary.notes),
    mediaByTechnique: groupByTechnique(diary.media),
  };
  const techniques = [...diary.techniques].sort((first, second) =>
    compareNames(first.name, second.name),
  );
  const groups = [...groupBy(techniques, (row) => normalizeForSearch(row.discipline)).values()];
  groups.sort((first, second) => second.length - first.length);

  const links = groups.map(
    ([{ discipline }], index) => html`<a href="#modalidade-${String(index)}">${discipline}</a>`,
  );
  const sections = groups.map(
    (group, index) =>
      html`<section id="modalidade-${String(index)}">
        <h2>${group[0].discipline}</h2>
        ${group.map((technique) => renderTechnique(technique, library))}
      </section>`,
  );
  const [profile] = diary.profiles;
  const title = profile ? `Biblioteca de ${profile.displayName}` : 'Biblioteca';
  const summary = `${formatCount(techniques.length, 'técnica')} · exportada em ${formatInstantDate(exportedAt)}`;

  return html`<!doctype html>
    <html lang="pt-BR">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${new Markup(`<style>${PAGE_STYLE}</style>`)}
      </head>
      <body>
        <header>
          <p class="caption">Diário de Treino</p>
          <h1>${title}</h1>
          <p class="caption">${summary}</p>
          <input
            type="search"
            aria-label="Buscar"
            placeholder="Buscar técnicas e anotações"
            hidden
          />
          ${links.length > 1 && html`<nav aria-label="Modalidades">${links}</nav>`}
        </header>
        <main>
          ${sections}
          <p id="no-results" class="caption" hidden>Nada encontrado. Tente outra palavra.</p>
        </main>
        ${new Markup(`<script>${PAGE_SCRIPT}</script>`)}
      </body>
    </html>`.source;
}
