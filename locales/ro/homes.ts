export const homes = {};

export const homesRefusals = {};
