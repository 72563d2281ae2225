import type { DocumentKind, StoredDocument } from '../domain/sales/types';
import { getDocumentContent, listPhotoPaths, type DocumentSource } from './documentContent';
import { renderDocument } from './renderDocument';
import type { DocumentContent } from './types';

/**
 * `stale`: not sent, and it would print differently now.
 * `superseded`: the same for a sent or signed document, which is kept as a record.
 */
type DocumentStatus = 'current' | 'stale' | 'superseded';

const quoteKinds: readonly DocumentKind[] = ['short_quote', 'detailed_quote', 'full_package'];

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** 32-bit FNV-1a over UTF-16 code units. */
function hashText(text: string): string {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  return (hash >>> 0).toString(16);
}

/** Changes when the printed page would. A stored file never changes, so its path stands for its content. */
export function calculateFingerprint(content: DocumentContent): string {
  const paths = [content.company.logoPath ?? '', ...listPhotoPaths(content)];
  const urisByPath = new Map(paths.map((path) => [path, path]));
  return hashText(renderDocument(content, { urisByPath, mapUri: null }, ''));
}

/** A frozen quote is identified by its revision, so a later release with another layout reuses it too. */
export function matchesContent(document: StoredDocument, content: DocumentContent): boolean {
  if (document.kind !== content.kind) return false;
  if (content.kind === 'signed_quote') {
    return (
      document.revisionNumber === content.quotation.revisionNumber && document.createdAt >= content.signedAt
    );
  }
  if (document.isFrozen && (content.kind === 'short_quote' || content.kind === 'detailed_quote')) {
    return document.revisionNumber === content.quotation.revisionNumber;
  }
  return document.fingerprint === calculateFingerprint(content);
}

export function getDocumentStatus(document: StoredDocument, source: DocumentSource): DocumentStatus {
  const content = getDocumentContent(document.kind, source);
  if (content && matchesContent(document, content)) return 'current';
  return document.isFrozen ? 'superseded' : 'stale';
}

export function containsQuote(document: StoredDocument): boolean {
  return quoteKinds.includes(document.kind);
}

/** Sending such a document freezes the current revision. */
export function isUnsentQuote(document: StoredDocument, source: DocumentSource): boolean {
  return containsQuote(document) && !document.isFrozen && getDocumentStatus(document, source) === 'current';
}
