export const requests = {};

export const requestsRefusals = {};
