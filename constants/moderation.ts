/** How long reported content, decisions and a deleted account's suspension are kept. */
export const MODERATION_MONTHS = 12;
