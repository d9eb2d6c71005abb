export const photos = {};

export const photosRefusals = {};
