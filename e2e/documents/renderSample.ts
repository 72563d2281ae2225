import { readFileSync } from 'node:fs';
import path from 'node:path';

import { requireContent, sampleImagePaths } from '../../dev/fixtures/documentSources';

import type { DocumentSource } from '../../src/documents/documentContent';
import { renderDocument } from '../../src/documents/renderDocument';
import type { DocumentKind } from '../../src/domain/sales/types';
import { createBundledMapSnapshot } from '../../src/services/map/bundledMapSnapshot';
import { androidPageLayout } from '../../src/services/pageLayout';
import { projectRoot } from '../support/environment';

const mapSnapshot = createBundledMapSnapshot(async () =>
  readFileSync(path.join(projectRoot, 'assets/map/tiles.zip')),
);

function readImageUri(fileName: string): string {
  const bytes = readFileSync(path.join(projectRoot, 'dev/demo/images', fileName));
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
  const { location } = source.visit;
  const mapUri = location && (await mapSnapshot.get(location.latitude, location.longitude));
  return renderDocument(requireContent(kind, source), { urisByPath, mapUri }, androidPageLayout.pageCss);
}
