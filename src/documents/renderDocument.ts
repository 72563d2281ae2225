import { documentTitles, getDocumentName } from './documentNames';
import { html, serializeHtml, trustMarkup, type HtmlValue } from './html';
import { renderOrderList } from './orderList';
import { createPalette, type Palette } from './palette';
import { renderDetailedQuote, renderShortQuote, renderSignedQuote } from './quotes';
import { renderReport } from './report';
import { renderDraftNotice, renderFooter, renderLetterhead } from './sections/letterhead';
import { renderMaterialSchedule } from './sections/materials';
import { createStyleSheet, SHEET_WIDTH_PX } from './styles';
import type { DocumentContent, DocumentImages } from './types';

function renderBody(content: DocumentContent, images: DocumentImages, palette: Palette): HtmlValue {
  const letterhead = renderLetterhead(content.company, images.urisByPath.get(content.company.logoPath ?? ''));
  switch (content.kind) {
    case 'short_quote':
      return [letterhead, renderShortQuote(content)];
    case 'detailed_quote':
      return [letterhead, renderDetailedQuote(content)];
    case 'signed_quote':
      return [letterhead, renderSignedQuote(content)];
    case 'order_list':
      return [letterhead, renderOrderList(content)];
    case 'visit_report':
      return [letterhead, renderReport(documentTitles[content.kind], content.visit, images, palette)];
    case 'full_package':
      return [
        letterhead,
        !content.variant.result.isComplete &&
          renderDraftNotice('The quotation at the end of this package is not final.'),
        renderReport(documentTitles[content.kind], content.visit, images, palette),
        renderMaterialSchedule(content.visit),
        html`<div class="new-page">${letterhead}${renderDetailedQuote(content)}</div>`,
      ];
  }
}

/** A self-contained page that can load nothing from a file or a network. `pageCss` is the printer's. */
export function renderDocument(content: DocumentContent, images: DocumentImages, pageCss: string): string {
  const name = getDocumentName(content);
  const palette = createPalette(content.company.primaryColor);
  const page = html`<!DOCTYPE html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <meta name="viewport" content="width=${SHEET_WIDTH_PX}" />
        <meta name="format-detection" content="telephone=no" />
        <title>${name}</title>
        ${trustMarkup(`<style>${pageCss}${createStyleSheet(palette, name)}</style>`)}
      </head>
      <body>
        ${renderBody(content, images, palette)} ${renderFooter(content.company)}
      </body>
    </html>`;
  return serializeHtml(page);
}
