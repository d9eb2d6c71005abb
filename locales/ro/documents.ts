export const documents = {
  seen: '{{name}}: document văzut',
  seenNote: 'Un moderator a văzut o fotografie a documentului. Nu l-am verificat la emitent.',
  whichAnre:
    'ANRE emite autorizații separate pentru gaze și pentru instalații electrice. Alegeți-o pe cea pe care o aveți.',
  title: '{{name}}: document',
  intro:
    'Doar moderatorii văd fotografia. După verificare, în profil apare „document văzut” până expiră sau până schimbați numele ori CUI-ul. Puteți acoperi CNP-ul.',
  photo: 'Fotografia documentului',
  expiresOn: 'Valabil până la',
  send: 'Trimite documentul',
  sent: 'Trimis. Vă anunțăm după ce îl vede un moderator.',
  states: {
    none: 'Trimiteți o fotografie pentru „document văzut”',
    waiting: 'Așteaptă un moderator',
    seen: 'Văzut, valabil până la {{date}}',
    refused: 'Neacceptat. Trimiteți altă fotografie',
    expired: 'Expirat. Trimiteți-l pe cel nou',
  },
  problems: {
    photo: 'Adăugați o fotografie a documentului.',
    tooFar: 'Data este prea îndepărtată. Verificați anul.',
  },
};
