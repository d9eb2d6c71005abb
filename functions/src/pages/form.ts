import { html } from 'hono/html';

export type Html = ReturnType<typeof html>;

type Labelled = { name: string; label: string };
type Typed = Labelled & { value?: string; placeholder?: string };

type Input =
  | { type: 'hidden'; name: string; value: string }
  | (Labelled & { type: 'checkbox'; checked: boolean })
  | (Labelled & { type: 'choice'; value?: string; options: { value: string; label: string }[] })
  | (Typed & { type: 'paragraphs'; maxLength: number })
  | (Typed & { type: 'text'; autocomplete?: string; inputmode?: 'email' | 'numeric'; required?: boolean });

export type PageForm = {
  submitLabel: string;
  destructive?: boolean;
  inputs?: Input[];
  warning?: string;
  /** A quieter button, which posts the form with its own name added. */
  otherwise?: Labelled;
};

/** What went wrong, and in which field if in one. */
export type Fault = { problem?: string; faultyField?: string };

function inputHtml(input: Input): Html {
  const { name } = input;
  switch (input.type) {
    case 'hidden':
      return html`<input type="hidden" name="${name}" value="${input.value}" />`;
    case 'checkbox':
      return html`<label class="checkbox"
        >${input.label}<input type="checkbox" name="${name}" ${input.checked && 'checked'}
      /></label>`;
    case 'choice':
      return html`<fieldset>
        <legend>${input.label}</legend>
        ${input.options.map(
          ({ value, label }) =>
            html`<label class="chip"
              ><input
                type="radio"
                name="${name}"
                value="${value}"
                required
                ${value === input.value && 'checked'}
              /><span>${label}</span></label
            >`,
        )}
      </fieldset>`;
    case 'paragraphs':
      return html`<label class="text"
        >${input.label}<textarea
          name="${name}"
          rows="2"
          maxlength="${input.maxLength}"
          placeholder="${input.placeholder}"
        >
${input.value}</textarea>
      </label>`;
    case 'text':
      return html`<label class="text"
        >${input.label}<input
          type="text"
          name="${name}"
          value="${input.value}"
          placeholder="${input.placeholder}"
          inputmode="${input.inputmode ?? 'text'}"
          autocomplete="${input.autocomplete ?? 'off'}"
          ${input.required && 'required'}
      /></label>`;
  }
}

export function problemHtml(problem: string | undefined): Html | null {
  return problem ? html`<p role="alert">${problem}</p>` : null;
}

/** It posts to the page's own address, query included. A problem stands under its field, or else above them all. */
export function formHtml(form: PageForm, { problem, faultyField }: Fault): Html {
  const { submitLabel, destructive, inputs = [], warning, otherwise } = form;
  const faulty = inputs.find(({ name }) => name === faultyField);
  return html`<form method="post">
    ${!faulty && problemHtml(problem)}
    ${inputs.map((input) => [inputHtml(input), input === faulty && problemHtml(problem)])}
    ${warning && html`<p class="note warning">${warning}</p>`}
    <button class="button ${destructive && 'destructive'}">${submitLabel}</button>
    ${otherwise && html`<button class="link" name="${otherwise.name}">${otherwise.label}</button>`}
  </form>`;
}
