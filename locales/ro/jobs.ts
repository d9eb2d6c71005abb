export const jobs = {};

export const jobsRefusals = {};
