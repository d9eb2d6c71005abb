export const PRICED_KINDS = ['amount', 'up_to', 'from', 'each', 'hourly'] as const;
export const UNPRICED_KINDS = ['free', 'after_inspection'] as const;

export const MAX_LEI = 1_000_000;

/** Romania's standard rate. It serves only to sort a price that is given without VAT. */
export const VAT_RATE = 0.21;

export const WARRANTY_MONTHS = { offered: [6, 12, 24, 60], max: 300 };
