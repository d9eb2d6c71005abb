/** `to` is `+40722000111`, and `toDigits` the same without the plus. */
export const PLACEHOLDERS = ['to', 'toDigits', 'text', 'secret'] as const;

export type Values = Record<(typeof PLACEHOLDERS)[number], string>;

const PLACEHOLDER = /\{(\w+)\}/g;

const ESCAPES = {
  url: encodeURIComponent,
  form: (value: string) => encodeURIComponent(value).replaceAll('%20', '+'),
  // The template supplies the quotes.
  json: (value: string) => JSON.stringify(value).slice(1, -1),
  // Fetch itself refuses a header that holds a line break.
  header: (value: string) => value,
};

export function placeholdersIn(template: string): string[] {
  return [...template.matchAll(PLACEHOLDER)].map(([, name = '']) => name);
}

/** In one pass, so that a message that says `{secret}` is sent as it is. */
export function fill(template: string, values: Values, format: keyof typeof ESCAPES): string {
  return template.replace(PLACEHOLDER, (_, name: keyof Values) => ESCAPES[format](values[name]));
}

export function bodyFormat(template: string): 'json' | 'form' {
  return /^[[{]/.test(template) ? 'json' : 'form';
}
