/** Markup that `html` inserts unchanged. Construct one only from text that no keeper typed. */
export class TrustedHtml {
  constructor(readonly markup: string) {}
}

export type HtmlValue = TrustedHtml | string | number | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof TrustedHtml) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === false || value === null || value === undefined) return '';
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/**
 * Escapes every value for element content and quoted attributes. Nested templates and arrays of
 * them are inserted as markup; `false`, `null` and `undefined` insert nothing.
 */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): TrustedHtml {
  return new TrustedHtml(strings.map((text, index) => text + renderValue(values[index])).join(''));
}
