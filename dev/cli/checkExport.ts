import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

// Fails if a platform's export contains anything from dev/ or exceeds its size limit. `.ci/run` makes two
// exports for it: a plain one for the size, since source maps shrink the bytecode, and one with source maps.

const BYTES_PER_MB = 1_000_000;
const MAX_APP_MB = 6.5;
const MAX_MAP_MB = 3.5;
const MAP_EXTENSION = 'zip';
const exportDirectory = path.resolve(__dirname, '../../dist');
const mappedExportDirectory = path.resolve(__dirname, '../../build/mapped-export');

interface PlatformExport {
  bundle: string;
  assets: { path: string; ext: string }[];
}

function readJson<Content>(directory: string, relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(directory, relativePath), 'utf8')) as Content;
}

function readPlatformExports(directory: string): Record<string, PlatformExport> {
  return readJson<{ fileMetadata: Record<string, PlatformExport> }>(directory, 'metadata.json').fileMetadata;
}

function measureMb(relativePaths: string[]): number {
  const sizes = [...new Set(relativePaths)].map((file) => statSync(path.join(exportDirectory, file)).size);
  return sizes.reduce((total, size) => total + size, 0) / BYTES_PER_MB;
}

function checkPlatform(platform: string, { bundle, assets }: PlatformExport): string[] {
  const appMb = measureMb([
    bundle,
    ...assets.filter(({ ext }) => ext !== MAP_EXTENSION).map((asset) => asset.path),
  ]);
  const mapMb = measureMb(assets.filter(({ ext }) => ext === MAP_EXTENSION).map((asset) => asset.path));
  console.log(`${platform}: bundle and assets ${appMb.toFixed(2)} MB, map tiles ${mapMb.toFixed(2)} MB`);

  // Metro lists every module and asset by its path from the project root.
  const mapPath = `${readPlatformExports(mappedExportDirectory)[platform]?.bundle}.map`;
  const { sources } = readJson<{ sources: string[] }>(mappedExportDirectory, mapPath);
  const failures = sources.filter((source) => /^\/?dev\//.test(source)).map((source) => `contains ${source}`);
  if (!sources.some((source) => /^\/?App\.tsx$/.test(source)))
    failures.push('has no App.tsx in its source map');
  if (appMb > MAX_APP_MB) failures.push(`exceeds ${MAX_APP_MB} MB without the map tiles`);
  if (mapMb > MAX_MAP_MB) failures.push(`has map tiles over ${MAX_MAP_MB} MB`);
  return failures.map((failure) => `The ${platform} export ${failure}`);
}

const failures = Object.entries(readPlatformExports(exportDirectory)).flatMap(([platform, files]) =>
  checkPlatform(platform, files),
);
if (failures.length > 0) {
  console.error(failures.join('\n'));
  process.exitCode = 1;
}
