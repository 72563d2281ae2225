import type { StoredDocument } from '../domain/sales/types';
import { getVisitDirectory } from '../domain/visit/filePaths';
import type { Services } from '../services/services';
import { isDraft } from './documentContent';
import { getDocumentName } from './documentNames';
import { calculateFingerprint } from './documentStatus';
import { loadImages } from './loadImages';
import { renderDocument } from './renderDocument';
import type { DocumentContent } from './types';

export interface PrintProgress {
  label: string;
  /** 0 to 1. */
  fraction: number;
}

/** The part of the progress bar that the photos fill. */
const PHOTO_FRACTION = 0.8;

/** Writes the PDF and its HTML to a new directory of the visit. A failure leaves no file behind. */
export async function printDocument(
  services: Services,
  visitId: string,
  content: DocumentContent,
  onProgress: (progress: PrintProgress) => void,
): Promise<StoredDocument> {
  const { files, printer } = services;
  const images = await loadImages(services, content, (photoIndex, photoCount) =>
    onProgress({
      label: `Adding photo ${photoIndex + 1} of ${photoCount}`,
      fraction: (PHOTO_FRACTION * photoIndex) / photoCount,
    }),
  );
  onProgress({ label: 'Making the PDF', fraction: PHOTO_FRACTION });
  const html = renderDocument(content, images, printer.pageCss);
  const pdf = await printer.printToPdf(html);

  const id = services.createId();
  const directoryPath = `${getVisitDirectory(visitId)}/documents/${id}`;
  const pdfPath = `${directoryPath}/${getDocumentName(content)}.pdf`;
  const htmlPath = `${directoryPath}/preview.html`;
  try {
    await files.write(htmlPath, html);
    await files.move(pdf.uri, pdfPath);
  } catch (error) {
    await Promise.allSettled([files.remove(directoryPath), files.removeTemporary(pdf.uri)]);
    throw error;
  }

  const quote = content.kind === 'visit_report' ? null : content;
  return {
    id,
    kind: content.kind,
    pdfPath,
    htmlPath,
    createdAt: services.clock.getTime(),
    revisionNumber: quote?.quotation.revisionNumber ?? null,
    isDraft: isDraft(content),
    isFrozen: content.kind === 'signed_quote',
    fingerprint: calculateFingerprint(content),
  };
}
