/** How far the system's text size may enlarge a text. The browser drops the prop, so it gets an attribute. */
export function fontScaleLimit(maxFontScale: number): { maxFontSizeMultiplier: number; dataSet: object } {
  return { maxFontSizeMultiplier: maxFontScale, dataSet: { maxFontScale } };
}
