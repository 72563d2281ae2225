import { escapeMarkup } from '../domain/media/svg';

/** Markup that is safe to emit. Only `html` and `trustMarkup` create it. */
export interface Html {
  readonly markup: string;
}

/** `null` and `false` emit nothing, so that a template can hold a condition. */
export type HtmlValue = Html | string | number | null | false | readonly HtmlValue[];

function serializeValue(value: HtmlValue): string {
  if (value === null || value === false) return '';
  if (typeof value === 'number') return String(value);
  if (typeof value === 'string') return escapeMarkup(value);
  return 'markup' in value ? value.markup : value.map(serializeValue).join('');
}

/** Escapes every interpolated string, for element content and for quoted attribute values. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  let markup = literals[0] ?? '';
  for (let index = 0; index < values.length; index++) {
    markup += serializeValue(values[index] ?? null) + literals[index + 1];
  }
  return { markup };
}

/** Emits `markup` unescaped. Any text in it that a user entered must be escaped already. */
export function trustMarkup(markup: string): Html {
  return { markup };
}
