export const publicPage = {};
