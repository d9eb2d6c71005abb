export const profile = {};

export const profileRefusals = {};
