export const CATEGORIES = [
  'thermal',
  'sanitary',
  'ventilation',
  'water',
  'electrical',
  'renewable',
  'post_install_repair',
] as const;

export const CATEGORY_ICONS = {
  thermal: 'thermometer',
  sanitary: 'tool',
  ventilation: 'wind',
  water: 'droplet',
  electrical: 'zap',
  renewable: 'sun',
  post_install_repair: 'layers',
} as const;

export const SPECIFIC_AUTHORISATIONS = ['anre_gas', 'anre_electrical', 'iscir', 'fgas'] as const;

/** `anre` does not say whether it is for gas or for wiring. It stays on a profile until its installer does. */
export const AUTHORISATIONS = ['anre', ...SPECIFIC_AUTHORISATIONS] as const;
