export const moderation = {};

export const moderationRefusals = {};
