import { readFileSync } from 'node:fs';
import path from 'node:path';

import { requireContent, sampleImagePaths } from '../../dev/fixtures/documentSources';
import { createFakeMapSnapshot } from '../../dev/standIns/fakeMapSnapshot';
import type { DocumentSource } from '../../src/documents/documentContent';
import { renderDocument } from '../../src/documents/renderDocument';
import type { DocumentKind } from '../../src/domain/sales/types';
import { androidPageLayout } from '../../src/services/pageLayout';

function readImageUri(fileName: string): string {
  const bytes = readFileSync(path.join(__dirname, '../../dev/demo/images', fileName));
  return `data:image/${fileName.endsWith('.png') ? 'png' : 'jpeg'};base64,${bytes.toString('base64')}`;
}

/** The HTML that Android prints for `source`, with the demo images. `logoUri` replaces the logo. */
export async function renderSample(
  kind: DocumentKind,
  source: DocumentSource,
  logoUri?: string,
): Promise<string> {
  const urisByPath = new Map(Object.values(sampleImagePaths).map((name) => [name, readImageUri(name)]));
  if (logoUri) urisByPath.set(sampleImagePaths.logo, logoUri);
  const mapUri = await createFakeMapSnapshot().get(0, 0);
  return renderDocument(requireContent(kind, source), { urisByPath, mapUri }, androidPageLayout.pageCss);
}
