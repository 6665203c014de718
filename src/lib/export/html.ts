/** HTML in which every interpolated text is already escaped. */
export interface SafeHtml {
  readonly markup: string;
}

/** `false`, `null` and `undefined` render nothing, as in JSX. */
export type HtmlValue = SafeHtml | string | number | false | null | undefined | HtmlValue[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** A template tag that escapes each value, for element content and quoted attributes. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  return {
    markup: literals.map((literal, index) => literal + renderValue(values[index])).join(''),
  };
}

function renderValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  if (typeof value === 'object') {
    return value.markup;
  }

  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}
