import { COLUMN_WIDTH, RADIUS, SHADOW, THEMES, type Theme } from '@/constants/theme';

/** Its rules in light colours, and again in dark ones for a screen that asks for them. */
export function inBothThemes(rules: (theme: Theme) => string): string {
  return `${rules(THEMES.light)}
@media screen and (prefers-color-scheme: dark) { ${rules(THEMES.dark)} }`;
}

function baseColours({ scheme, colors, tones }: Theme): string {
  return `
body { color-scheme: ${scheme}; color: ${colors.body}; accent-color: ${colors.accent} }
body, main { background: ${colors.page} }
svg { fill: ${colors.accent} }
img { background: ${colors.quiet} }
.cut { fill: ${colors.page} }
.link { color: ${colors.accent} }
.card { background: ${colors.card}; border: 1px solid ${colors.border} }
.brand, h1, h2 { color: ${colors.heading} }
footer { color: ${colors.muted} }
.button { background: ${colors.accent}; color: ${colors.onAccent} }
${Object.entries(tones)
  .map(([tone, { fill, text }]) => `.${tone} { background: ${fill}; color: ${text} }`)
  .join('\n')}`;
}

function contentColours({ colors, tones }: Theme): string {
  return `
li:first-child { color: ${colors.accent} }
legend { color: ${colors.heading} }
::placeholder { color: ${colors.muted} }
.text *, .chip span { background: ${colors.card}; color: ${colors.heading}; border: 1px solid ${colors.inputBorder} }
.chip :checked + span { background: ${colors.selected}; color: ${colors.onSelected} }
.destructive { background: ${colors.danger}; color: ${colors.onDanger} }
[role=alert] { background: ${tones.danger.fill}; color: ${tones.danger.text} }`;
}

/** What every page has. */
export const BASE_STYLE = `
* { box-sizing: border-box }
body { max-width: ${COLUMN_WIDTH}px; margin: auto; padding: 0 12px; font: 1rem/1.5 Inter, system-ui, sans-serif; overflow-wrap: anywhere }
.brand { display: flex; align-items: center; justify-content: center; gap: 8px; padding: 12px 0; font-size: 1.125rem; font-weight: 800 }
.card { margin-bottom: 12px; padding: 16px; border-radius: ${RADIUS.card}px; box-shadow: ${SHADOW} }
h1 { margin: 0; font-size: min(1.375rem, 8vw); font-weight: 800; line-height: 1.25 }
footer { padding-bottom: 16px; font-size: 0.8125rem; text-align: center }
.pill { display: inline-block; margin: 0 6px 8px 0; padding: 2px 10px; border-radius: ${RADIUS.round}px; font-size: 0.75rem; font-weight: 700 }
.photos { display: grid; grid-template-columns: repeat(3, 1fr); gap: 8px; margin-top: 12px }
img { display: block; width: 100%; aspect-ratio: 4/3; object-fit: cover; border-radius: ${RADIUS.button}px }
.button { display: block; width: 100%; margin-top: 16px; padding: 12px 16px; border: 0; border-radius: ${RADIUS.button}px; font: inherit; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer }
.button:active { opacity: 0.85 }
.link { display: inline-block; padding: 12px; border: 0; background: none; font: inherit; font-size: 0.875rem; font-weight: 700 }
${inBothThemes(baseColours)}`;

/** For a page of texts and forms. */
export const CONTENT_STYLE = `
h2 { margin: 24px 0 0; font-size: 1.125rem }
p { margin: 10px 0 0; white-space: pre-line }
ul { margin: 6px 0 0; padding: 0; list-style: none; font-size: 0.875rem }
li:first-child { font-weight: 700 }
fieldset { display: flex; flex-wrap: wrap; gap: 8px; min-width: 0; margin: 0; padding: 0; border: 0 }
legend { margin-bottom: 8px; padding: 0; font-weight: 800 }
.chip input { position: absolute; inset: 0; width: 100%; height: 100%; margin: 0; opacity: 0; cursor: pointer }
.chip { position: relative }
.chip span { display: block; padding: 11px 12px; border-radius: ${RADIUS.round}px; font-size: 0.875rem; font-weight: 700 }
.chip :focus-visible + span { outline: auto; outline-offset: 2px }
.text, .checkbox { display: flex; margin-top: 12px; font-size: 0.875rem; font-weight: 700 }
.text { flex-direction: column; gap: 4px }
.text * { width: 100%; padding: 10px 12px; border-radius: ${RADIUS.input}px; font: inherit; font-size: 1rem; font-weight: 400 }
.checkbox { align-items: center; gap: 12px; min-height: 44px }
.checkbox input { flex: none; order: -1; width: 24px; height: 24px; margin: 0 }
form .link { width: 100% }
[role=alert], .note { margin: 10px 0; padding: 12px; border-radius: ${RADIUS.button}px; font-size: 0.875rem }
${inBothThemes(contentColours)}`;
