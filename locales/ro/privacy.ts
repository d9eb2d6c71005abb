export const privacy = {
  original: 'Scris de client, doar pentru dvs.',
  closed: 'Detaliile ei nu mai sunt afișate.',
  unavailable: 'Această cerere nu este disponibilă.',
};
