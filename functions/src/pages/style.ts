import { COLUMN_WIDTH, RADIUS, SHADOW, THEMES, type Theme } from '@/constants/theme';

function colours({ scheme, colors, tones }: Theme): string {
  return `
body { color-scheme: ${scheme}; background: ${colors.page}; color: ${colors.body}; accent-color: ${colors.accent} }
header, .link { color: ${colors.accent} }
main { background: ${colors.card}; border: 1px solid ${colors.border} }
h1, h2 { color: ${colors.heading} }
footer { color: ${colors.muted} }
.text input { background: ${colors.card}; color: ${colors.heading}; border: 1px solid ${colors.inputBorder} }
.button { background: ${colors.accent}; color: ${colors.onAccent} }
.danger { background: ${colors.danger}; color: ${colors.onDanger} }
[role=alert] { background: ${tones.danger.fill}; color: ${tones.danger.text} }`;
}

export const PAGE_STYLE = `
* { box-sizing: border-box }
body { max-width: ${COLUMN_WIDTH}px; margin: auto; padding: 0 12px; font: 1rem/1.5 Inter, system-ui, sans-serif; overflow-wrap: anywhere }
header { padding: 20px 0; font-size: 1.25rem; font-weight: 800; text-align: center }
main { padding: 20px; border-radius: ${RADIUS.card}px; box-shadow: ${SHADOW} }
h1 { margin: 0; font-size: 1.5rem; line-height: 1.25 }
h2 { margin: 24px 0 -8px; font-size: 1.125rem }
footer { padding: 12px 0; font-size: 0.8125rem; text-align: center }
label { display: flex; margin: 16px 0; font-weight: 700 }
.text { flex-direction: column; gap: 6px }
.text input { width: 100%; padding: 12px; border-radius: ${RADIUS.input}px; font: inherit; font-weight: 400 }
.checkbox { align-items: center; gap: 12px; min-height: 44px }
.checkbox input { flex: none; order: -1; width: 24px; height: 24px; margin: 0 }
.button { display: block; width: 100%; margin-top: 16px; padding: 12px 16px; border: 0; border-radius: ${RADIUS.button}px; font: inherit; font-weight: 700; text-align: center; text-decoration: none; cursor: pointer }
.link { display: inline-block; padding: 12px; font-size: 0.875rem; font-weight: 700 }
[role=alert] { padding: 12px; border-radius: ${RADIUS.button}px }
${colours(THEMES.light)}
@media (prefers-color-scheme: dark) { ${colours(THEMES.dark)} }`;
