import { getCanvasShapes } from '../../domain/media/markShapes';
import { groupPhotos } from '../../domain/media/photos';
import { getGridShapes } from '../../domain/media/sketch';
import type { Drawing, Photo } from '../../domain/media/types';
import type { Visit } from '../../domain/visit/types';
import { html, type Html, type HtmlValue } from '../html';
import type { DocumentImages } from '../types';
import { renderCanvas } from './canvas';
import { renderImage, renderSection, renderUserText } from './elements';

/** The marks are vectors over the original, so they print sharply at any image size. */
function renderPhoto(photo: Photo, title: string, images: DocumentImages): Html {
  const uri = images.urisByPath.get(photo.originalPath);
  const marks = photo.marks.length > 0 && renderCanvas(photo, getCanvasShapes(photo), 'Marks');
  const picture = uri
    ? [renderImage(uri, photo.caption || title), marks]
    : html`<p class="muted">Photo not available</p>`;
  return html`<figure>
    <div class="frame">${picture}</div>
    <figcaption>
      <b>${renderUserText(title)}</b>${photo.caption && html` · ${renderUserText(photo.caption)}`}
    </figcaption>
  </figure>`;
}

export function renderPhotos(visit: Visit, images: DocumentImages): HtmlValue {
  const figures = groupPhotos(visit).flatMap(({ label, photos }) =>
    photos.map((photo) => renderPhoto(photo, label, images)),
  );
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
