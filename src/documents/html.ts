import { escapeMarkup } from '../domain/media/svg';

/** Markup, with one value between each two literals. Only `html` and `trustMarkup` create it. */
export interface Html {
  readonly literals: readonly string[];
  readonly values: readonly HtmlValue[];
}

/** `null` and `false` emit nothing, so that a template can hold a condition. */
export type HtmlValue = Html | string | number | null | false | readonly HtmlValue[];

/** Every interpolated string is escaped, for element content and for quoted attribute values. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { literals, values };
}

/** Emits `markup` unescaped. Any text in it that a user entered must be escaped already. */
export function trustMarkup(markup: string): Html {
  return { literals: [markup], values: [] };
}

function appendValue(chunks: string[], value: HtmlValue): void {
  if (value === null || value === false) return;
  if (typeof value !== 'object') {
    chunks.push(escapeMarkup(String(value)));
  } else if ('literals' in value) {
    const { literals, values } = value;
    for (let index = 0; index < values.length; index++) {
      chunks.push(literals[index] ?? '');
      appendValue(chunks, values[index] ?? null);
    }
    chunks.push(literals[values.length] ?? '');
  } else {
    value.forEach((item) => appendValue(chunks, item));
  }
}

/** Joins once, so that an embedded image is not copied at every level of nesting. */
export function serializeHtml(root: Html): string {
  const chunks: string[] = [];
  appendValue(chunks, root);
  return chunks.join('');
}
