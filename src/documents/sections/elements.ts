import { html, trustMarkup, type Html, type HtmlValue } from '../html';

/** A table or a row within these limits moves to the next page whole. A longer one is split. */
const MAX_UNBROKEN_ROW_COUNT = 8;
const MAX_UNBROKEN_TEXT_LENGTH = 600;

export interface Column<Row> {
  title: string;
  widthPercent: number;
  isNumeric?: boolean;
  renderCell: (row: Row) => HtmlValue;
}

export type Fact = readonly [label: string, value: HtmlValue];

/** Text that a user typed. It keeps its line breaks, and right-to-left text cannot reorder its neighbours. */
export function renderUserText(text: string): Html {
  return html`<bdi class="${text.length > MAX_UNBROKEN_TEXT_LENGTH ? 'long' : ''}">${text.trim()}</bdi>`;
}

/** One paragraph for each text that is not blank. */
export function renderParagraphs(texts: readonly string[]): Html[] {
  return texts.filter((text) => text.trim()).map((text) => html`<p>${renderUserText(text)}</p>`);
}

/** A data URI can be megabytes long, so only the one character that could end its attribute is escaped. */
export function renderImage(uri: string, description: string): Html {
  return html`<img src="${trustMarkup(uri.replaceAll('"', '%22'))}" alt="${description}" />`;
}

export function renderSection(title: string, content: HtmlValue): Html {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

/** `null` when `text` is blank. */
export function renderTextSection(title: string, text: string): Html | null {
  return text.trim() ? renderSection(title, renderParagraphs([text])) : null;
}

/** Labelled values side by side. */
export function renderFacts(facts: readonly Fact[]): Html {
  const items = facts.map(
    ([label, value]) =>
      html`<div class="fact">
        <div class="label">${label}</div>
        ${value}
      </div>`,
  );
  return html`<div class="facts">${items}</div>`;
}

/** `null` when there are no `rows`. */
export function renderTable<Row>(columns: readonly Column<Row>[], rows: readonly Row[]): Html | null {
  if (rows.length === 0) return null;
  const headerCells = columns.map(
    (column) =>
      html`<th class="${column.isNumeric ? 'number' : ''}" style="width: ${column.widthPercent}%">
        ${column.title}
      </th>`,
  );
  const renderCells = (row: Row): Html[] =>
    columns.map(({ isNumeric, renderCell }) =>
      isNumeric ? html`<td class="number">${renderCell(row)}</td>` : html`<td>${renderCell(row)}</td>`,
    );
  return html`<table class="${rows.length <= MAX_UNBROKEN_ROW_COUNT ? 'unbroken' : ''}">
    <thead>
      <tr>
        ${headerCells}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (row) =>
          html`<tr>
            ${renderCells(row)}
          </tr>`,
      )}
    </tbody>
  </table>`;
}
