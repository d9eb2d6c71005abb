import { CARD_PADDING, RADIUS, THEMES, type Theme } from '@/constants/theme';
import { inBothThemes } from '../../pages/style';

function colours({ colors }: Theme): string {
  return `
.band, .logo, .tinted { background: ${colors.accentTint}; color: ${colors.accent} }
.logo { border-color: ${colors.card}; outline-color: ${colors.border} }
h3, b { color: ${colors.heading} }
.meta { color: ${colors.muted} }
.stars { color: ${colors.star} }
.today { color: ${colors.accent} }`;
}

export const PROFILE_STYLE = `
h2 { margin: 0 0 4px; font-size: 1rem; font-weight: 800 }
h3 { margin: 0; font-size: inherit }
p, dl, dd { margin: 0 }
header { margin-bottom: 12px; text-align: center }
main > h2, main > p { margin: 16px 2px 8px }
main > .link { display: block; text-align: center }
.band { height: 96px; margin: 0 -12px }
.logo { display: grid; place-items: center; width: 84px; height: 84px; margin: -48px auto 10px; border: 3px solid; border-radius: ${RADIUS.card}px; outline: 1px solid; font-size: 24px; font-weight: 800 }
.card { padding: ${CARD_PADDING}px; font-size: 0.875rem }
.card > * + *, .pills { margin-top: 6px }
.pills { display: flex; flex-wrap: wrap; gap: 6px }
header .pills { justify-content: center }
.pill { margin: 0 }
.meta { font-size: 0.8125rem }
.typed { white-space: pre-line; overflow: hidden }
.row { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 8px }
.row + .meta { margin: 0 }
.today { font-weight: 700 }
.button { margin-top: 10px }
.button svg { margin-right: 8px; fill: none; stroke: currentColor; stroke-width: 2; stroke-linejoin: round; vertical-align: -3px }
${inBothThemes(colours)}
img.logo { width: auto; min-width: 84px; max-width: 240px; aspect-ratio: auto; object-fit: contain; background: ${THEMES.light.colors.card} }`;

export const SHEET_STYLE = `
main { text-align: center }
h1 { font-size: min(2rem, 8vw) }
p { margin: 8px 0 }
.code svg { display: block; width: 100%; max-width: 11cm; margin: 8px auto; border-radius: ${RADIUS.card}px }
.large { font-size: 1.5rem; font-weight: 800; line-height: 1.25 }
.address { font-size: 0.75rem }
@media print { footer, .hint { display: none } body, main { background: none } .card { border: 0; box-shadow: none } }`;
