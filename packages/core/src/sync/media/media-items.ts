import type { Media } from '../../api/media';
import type { LocalMedia, MediaFields } from './local-media';

/** What screens show: a file on the server, on this device, or on both. */
export interface MediaItem extends MediaFields {
  row?: Media;
  local?: LocalMedia;
}

export type MediaByTechnique = ReadonlyMap<string, readonly MediaItem[]>;

function compareItems(first: MediaItem, second: MediaItem): number {
  return first.createdAt + first.id < second.createdAt + second.id ? -1 : 1;
}

/** Each technique's items, in the order in which they were attached. */
export function groupMediaItems(
  rows: Iterable<Media>,
  entries: Iterable<LocalMedia> = [],
): MediaByTechnique {
  const itemsById = new Map<string, MediaItem>();
  for (const local of entries) itemsById.set(local.id, { ...local, local });
  for (const row of rows)
    itemsById.set(row.id, { ...row, row, local: itemsById.get(row.id)?.local });

  const groups = new Map<string, MediaItem[]>();
  for (const item of itemsById.values()) {
    groups.set(item.techniqueId, [...(groups.get(item.techniqueId) ?? []), item]);
  }
  for (const items of groups.values()) items.sort(compareItems);
  return groups;
}
