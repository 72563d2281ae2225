import { z } from 'zod';

import { groupBy, removeById, updateById } from '../collections';
import { getSystemName } from '../survey/descriptions';
import type { Survey } from '../survey/types';
import type { Visit } from '../visit/types';
import type { Photo } from './types';

/** At most one of the two is set. */
export type PhotoTag = Pick<Photo, 'roomId' | 'systemId'>;

export interface PhotoTarget extends PhotoTag {
  visitId: string;
}

interface TagOption {
  key: string;
  label: string;
  tag: PhotoTag;
}

interface PhotoGroup extends TagOption {
  photos: Photo[];
}

export const MAX_CAPTION_LENGTH = 200;
export const captionSchema = z.object({ caption: z.string().trim().max(MAX_CAPTION_LENGTH) });

export const wholeSiteTag: PhotoTag = { roomId: null, systemId: null };
const wholeSiteOption: TagOption = { key: 'site', label: 'Whole site', tag: wholeSiteTag };

export function hasSameTag(first: PhotoTag, second: PhotoTag): boolean {
  return first.roomId === second.roomId && first.systemId === second.systemId;
}

/** The whole site, each room, then each system. */
export function listTagOptions({ rooms, systems }: Survey): TagOption[] {
  return [
    wholeSiteOption,
    ...rooms.map(({ id, name }) => ({
      key: `room/${id}`,
      label: name,
      tag: { ...wholeSiteTag, roomId: id },
    })),
    ...systems.map((system) => ({
      key: `system/${system.id}`,
      label: getSystemName(system, systems),
      tag: { ...wholeSiteTag, systemId: system.id },
    })),
  ];
}

/** A tag whose room or system is gone gives the whole site. */
export function findTagOption(options: readonly TagOption[], tag: PhotoTag): TagOption {
  return options.find((option) => hasSameTag(option.tag, tag)) ?? wholeSiteOption;
}

/** The tags that have photos, in the order of `listTagOptions`. */
export function groupPhotos(visit: Survey & Pick<Visit, 'photos'>): PhotoGroup[] {
  const options = listTagOptions(visit);
  const photosByOption = groupBy(visit.photos, (photo) => findTagOption(options, photo));
  return options
    .map((option) => ({ ...option, photos: photosByOption.get(option) ?? [] }))
    .filter((group) => group.photos.length > 0);
}

/** Drops the tag if its room or system was deleted while the photo was being taken. */
export function addPhoto(visit: Visit, photo: Photo): Visit {
  const { tag } = findTagOption(listTagOptions(visit), photo);
  return { ...visit, photos: [...visit.photos, { ...photo, ...tag }] };
}

export function updatePhoto(visit: Visit, photoId: string, changes: Partial<Photo>): Visit {
  return { ...visit, photos: updateById(visit.photos, photoId, (photo) => ({ ...photo, ...changes })) };
}

export function removePhoto(visit: Visit, photoId: string): Visit {
  return { ...visit, photos: removeById(visit.photos, photoId) };
}
