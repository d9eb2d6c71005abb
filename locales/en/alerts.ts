export const alerts = {};

export const alertsRefusals = {};
