export const reviews = {};

export const reviewsRefusals = {};
