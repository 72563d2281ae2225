import type { Visit } from './types';

export const VISITS_DIRECTORY = 'visits';
export const COMPANY_DIRECTORY = 'company';
/** Files made only to be shared, such as a CSV or a backup. It is emptied at every start. */
export const EXPORTS_DIRECTORY = 'exports';

export function getVisitDirectory(visitId: string): string {
  return `${VISITS_DIRECTORY}/${visitId}`;
}

/** Every stored file that the visit needs, including the logos of its frozen revisions. */
export function listVisitFilePaths(visit: Visit): string[] {
  const paths = [
    ...visit.photos.flatMap((photo) => [photo.originalPath, photo.thumbnailPath, photo.annotatedPath]),
    ...visit.drawings.map((drawing) => drawing.imagePath),
    ...visit.documents.flatMap((document) => [document.pdfPath, document.htmlPath]),
    ...visit.revisions.map((revision) => revision.quotation.company.logoPath),
  ];
  return [...new Set(paths.filter((path) => path !== null))];
}
