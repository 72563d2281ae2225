import { groupBy } from '../../domain/collections';
import { getCanvasShapes } from '../../domain/media/markShapes';
import { getGridShapes } from '../../domain/media/sketch';
import type { Drawing, Photo } from '../../domain/media/types';
import { getSystemName } from '../../domain/survey/descriptions';
import type { Visit } from '../../domain/visit/types';
import { html, type Html, type HtmlValue } from '../html';
import type { DocumentImages } from '../types';
import { renderCanvas } from './canvas';
import { renderSection, renderUserText } from './elements';

interface TitledPhoto {
  title: string;
  photo: Photo;
}

/** Each room's photos in room order, then each system's, then the rest. */
function sortPhotos({ photos, rooms, systems }: Visit): TitledPhoto[] {
  const titlesById = new Map<string | null, string>([
    ...rooms.map((room) => [room.id, room.name] as const),
    ...systems.map((system) => [system.id, `${getSystemName(system, systems)} system`] as const),
    [null, 'General'],
  ]);
  const photosById = groupBy(photos, ({ roomId, systemId }) => {
    const id = roomId ?? systemId;
    return titlesById.has(id) ? id : null;
  });
  return [...titlesById].flatMap(([id, title]) =>
    (photosById.get(id) ?? []).map((photo) => ({ title, photo })),
  );
}

/** The marks are vectors over the original, so they print sharply at any image size. */
function renderPhoto({ title, photo }: TitledPhoto, images: DocumentImages): Html {
  const uri = images.urisByPath.get(photo.originalPath);
  const marks = photo.marks.length > 0 && renderCanvas(photo, getCanvasShapes(photo), 'Marks');
  const picture = uri
    ? html`<img src="${uri}" alt="${photo.caption || title}" />${marks}`
    : html`<p class="muted">Photo not available</p>`;
  return html`<figure>
    <div class="frame">${picture}</div>
    <figcaption>
      <b>${renderUserText(title)}</b>${photo.caption && html` · ${renderUserText(photo.caption)}`}
    </figcaption>
  </figure>`;
}

export function renderPhotos(visit: Visit, images: DocumentImages): HtmlValue {
  const figures = sortPhotos(visit).map((photo) => renderPhoto(photo, images));
  const rows: Html[] = [];
  for (let index = 0; index < figures.length; index += 2) {
    rows.push(html`<div class="photos row">${figures.slice(index, index + 2)}</div>`);
  }
  return rows.length > 0 && renderSection('Photos', rows);
}

function renderDrawing(drawing: Drawing): Html {
  return html`<figure class="drawing">
    ${renderCanvas(drawing, [...getGridShapes(drawing), ...getCanvasShapes(drawing)], drawing.title)}
    <figcaption><b>${renderUserText(drawing.title)}</b> <span class="muted">· Not to scale</span></figcaption>
  </figure>`;
}

export function renderDrawings(drawings: readonly Drawing[]): HtmlValue {
  return drawings.length > 0 && renderSection('Drawings', drawings.map(renderDrawing));
}
