import { formatDateTime, formatLongDate } from '../domain/dates';
import { formatMoney } from '../domain/format';
import { getCanvasShapes } from '../domain/media/markShapes';
import type { QuoteVariant } from '../domain/quote/types';
import { formatQuoteNumber } from '../domain/sales/quotation';
import type { Quotation } from '../domain/sales/types';
import { describeJob } from '../domain/survey/descriptions';
import { html, type Html, type HtmlValue } from './html';
import { renderCanvas } from './sections/canvas';
import { renderFacts, renderParagraphs, renderSection, renderUserText, type Fact } from './sections/elements';
import { renderInstalledEquipment, renderOptionSummary } from './sections/equipment';
import { renderCustomer, renderDraftNotice, renderTitle } from './sections/letterhead';
import { renderLineTables, renderTotals } from './sections/prices';
import type { Quote, SignedQuote } from './types';

export function listReferenceFacts(quotation: Quotation): Fact[] {
  return [
    ['Quote', formatQuoteNumber(quotation.quoteNumber)],
    ['Revision', quotation.revisionNumber],
  ];
}

function listOtherOptions(quotation: Quotation): QuoteVariant[] {
  return quotation.includesOptions ? quotation.variants.slice(1) : [];
}

/** The title, the customer, what is installed where, and the totals. */
function renderSummary(title: string, { quotation, variant }: Quote): HtmlValue {
  const equipment = renderInstalledEquipment(quotation, variant);
  return [
    renderTitle(title, describeJob(quotation), [
      ...listReferenceFacts(quotation),
      ['Date', formatLongDate(quotation.issueDate)],
      ['Valid until', formatLongDate(quotation.validUntil)],
    ]),
    !variant.result.isComplete &&
      renderDraftNotice(
        'Some of the equipment or prices are still to be confirmed, so the total may change.',
      ),
    renderCustomer(quotation.customer),
    equipment && renderSection(`What we will install: ${variant.brand}`, equipment),
    renderTotals(variant),
  ];
}

function renderTerms({ company }: Quotation): HtmlValue {
  const renderTerm = (title: string, text: string): HtmlValue =>
    text.trim() !== '' &&
    html`<h3>${title}</h3>
      <div class="small">${renderParagraphs([text])}</div>`;
  return [
    renderTerm('How to pay', company.paymentDetails),
    renderTerm('Terms and exclusions', company.termsText),
  ];
}

export function renderShortQuote(quote: Quote): HtmlValue {
  const options = renderOptionSummary(listOtherOptions(quote.quotation));
  return [
    renderSummary('Quotation', quote),
    options && renderSection('Other options', options),
    renderTerms(quote.quotation),
  ];
}

export function renderDetailedQuote(quote: Quote): HtmlValue {
  const { quotation, variant } = quote;
  return [
    renderSummary('Quotation', quote),
    renderSection('Prices in detail', renderLineTables(variant)),
    listOtherOptions(quotation).map((option, index) =>
      renderSection(`Option ${index + 2}: ${option.brand}, instead of ${variant.brand}`, [
        renderTotals(option),
        renderLineTables(option),
      ]),
    ),
    renderTerms(quotation),
  ];
}

function renderAcceptance({ quotation, variant, signature, signedAt }: SignedQuote): Html {
  const reference = `${formatQuoteNumber(quotation.quoteNumber)}, revision ${quotation.revisionNumber}`;
  const total = formatMoney(variant.result.totals.totalMinor, variant.currency);
  const facts: Fact[] = [
    ['Signed by', html`<b>${renderUserText(signature.signerName)}</b>`],
    ['Date', html`<b>${formatDateTime(signedAt)}</b>`],
  ];
  return html`<div class="acceptance row">
    <div>
      <p>
        Quotation ${reference}, accepted with ${renderUserText(variant.brand)} equipment at a total of
        <b>${total}</b>.
      </p>
      ${renderFacts(facts)}
    </div>
    ${renderCanvas(signature, getCanvasShapes(signature), 'Signature')}
  </div>`;
}

/** The short form of the accepted option, so that signing discloses no line prices. */
export function renderSignedQuote(signedQuote: SignedQuote): HtmlValue {
  return [
    renderSummary('Signed quotation', signedQuote),
    renderTerms(signedQuote.quotation),
    renderSection('Acceptance', renderAcceptance(signedQuote)),
  ];
}
