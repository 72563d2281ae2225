import { formatLongDate } from '../domain/dates';
import { noteKindLabels } from '../domain/labels';
import { describeJob } from '../domain/survey/descriptions';
import { noteKinds, type Note } from '../domain/survey/types';
import type { Visit } from '../domain/visit/types';
import { html, type HtmlValue } from './html';
import type { Palette } from './palette';
import { renderParagraphs, renderSection, renderTextSection } from './sections/elements';
import { renderCustomer, renderTitle } from './sections/letterhead';
import { renderLocation } from './sections/location';
import { renderDrawings, renderPhotos } from './sections/media';
import { renderRooms } from './sections/rooms';
import { renderSystems } from './sections/systems';
import type { DocumentImages } from './types';

function renderNotes(notes: readonly Note[]): HtmlValue {
  const groups = noteKinds.flatMap((kind) => {
    const paragraphs = renderParagraphs(notes.filter((note) => note.kind === kind).map((note) => note.text));
    if (paragraphs.length === 0) return [];
    return html`<h3>${noteKindLabels[kind]}</h3>
      <div class="notes">${paragraphs}</div>`;
  });
  return groups.length > 0 && renderSection('Notes', groups);
}

/** The survey, without prices. */
export function renderReport(
  title: string,
  visit: Visit,
  images: DocumentImages,
  palette: Palette,
): HtmlValue {
  return [
    renderTitle(title, describeJob(visit), [['Visit date', formatLongDate(visit.visitDate)]]),
    renderCustomer(visit),
    renderTextSection('Customer requirements', visit.requirements),
    visit.location && renderLocation(visit.location, images.mapUri),
    renderRooms(visit.rooms),
    renderSystems(visit, palette),
    renderNotes(visit.notes),
    renderPhotos(visit, images),
    renderDrawings(visit.drawings),
  ];
}
