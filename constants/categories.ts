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

export const AUTHORISATIONS = ['anre', 'iscir', 'fgas'] as const;
