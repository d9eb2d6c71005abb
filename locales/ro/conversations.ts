export const conversations = {
  open: 'Mesaj',
  openNamed: 'Mesaj: {{name}}',
  ask: 'Pune o întrebare',
  unread_one: '{{count}} mesaj nou',
  unread_few: '{{count}} mesaje noi',
  unread_other: '{{count}} de mesaje noi',
  questions: 'Întrebări de la meșteri',
  earlier: 'Conversații de la alte publicări',
  sides: { household: 'Client', installer: 'Meșter' },
  none: 'Niciun mesaj încă',
  begin: {
    household: 'Întrebați de preț sau de oră ori trimiteți o fotografie.',
    installer: 'Întrebați ce vă trebuie ca să puteți da un preț.',
  },
  private: 'Adresa și numărul dvs. rămân ascunse până acceptați.',
  write: 'Scrieți un mesaj',
  send: 'Trimite',
  photos: 'Adaugă fotografii',
  empty: 'Scrieți ceva sau adăugați o fotografie.',
  edit: 'Modifică mesajul',
  earlierMessages: 'Mesaje mai vechi',
  stages: { sending: 'Se trimite…', sent: 'Trimis', read: 'Citit', failed: 'Netrimis' },
  interrupted: 'Aplicația s-a închis înainte de confirmare.',
  removed: 'Un moderator a eliminat acest mesaj.',
  photosGone: 'Fotografiile nu mai sunt disponibile',
  around: { before: 'Chiar înainte', after: 'Imediat după' },
  phrases: {
    household: {
      before: { yes: 'Da', no: 'Nu', cost: 'Cât ar costa?', when: 'Când puteți veni?' },
      visit: { yes: 'În regulă', home: 'Sunt acasă', call: 'Vă rog să mă sunați', thanks: 'Mulțumesc!' },
    },
    installer: {
      before: { photo: 'Îmi trimiteți o poză?', model: 'Ce marcă și model este?', floor: 'La ce etaj este?' },
      visit: { yes: 'În regulă', here: 'Sunt la ușă', late: 'Întârzii 15 minute', call: 'Vă sun imediat' },
    },
  },
};

export const conversationsRefusals = {
  conversation_closed: 'Conversația s-a încheiat. O puteți citi în continuare.',
  conversation_full: 'Conversația a atins limita de mesaje. Vă rugăm să sunați.',
  conversation_not_begun: 'Puteți scrie după ce meșterul pune o întrebare sau face o ofertă.',
  conversation_awaits_answer:
    'Ați trimis trei mesaje. Puteți scrie din nou după ce răspunde clientul sau după ce faceți o ofertă.',
};
