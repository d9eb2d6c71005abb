import escape from 'escape-html';

/** An input's attributes. One without a label is hidden. */
type Input = {
  name: string;
  label?: string;
  type?: 'text' | 'checkbox';
  value?: string;
  autocomplete?: string;
  inputmode?: 'email' | 'numeric';
  checked?: boolean;
  required?: boolean;
};

export type PageForm = { submitLabel: string; destructive?: boolean; inputs?: Input[] };

function inputHtml({ label, type = 'text', ...rest }: Input): string {
  const attributes = Object.entries({ type: label ? type : 'hidden', ...rest })
    .filter(([, value]) => value)
    .map(([name, value]) => (typeof value === 'string' ? `${name}="${escape(value)}"` : name));
  const input = `<input ${attributes.join(' ')}>`;
  return label ? `<label class="${type}">${escape(label)}${input}</label>` : input;
}

export function formHtml({ submitLabel, destructive, inputs = [] }: PageForm): string {
  return `<form method="post">
${inputs.map(inputHtml).join('\n')}
<button class="button${destructive ? ' danger' : ''}">${escape(submitLabel)}</button>
</form>`;
}
