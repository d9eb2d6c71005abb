export const privacy = {
  original: 'Written by the household, for you only',
  closed: 'Its details are no longer shown.',
  unavailable: 'This request is not available.',
};
