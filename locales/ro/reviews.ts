export const reviews = {
  title: 'Recenzii',
  mine: 'Recenziile mele',
  none: 'Încă nu sunt recenzii',
  noneHint: 'Un client poate lăsa o recenzie după o lucrare finalizată prin aplicație.',
  formerUser: 'Fost utilizator',
  stars_one: '{{count}} stea',
  stars_few: '{{count}} stele',
  stars_other: '{{count}} de stele',
  verdicts: {
    stars1: 'Foarte slab',
    stars2: 'Slab',
    stars3: 'Acceptabil',
    stars4: 'Bine',
    stars5: 'Excelent',
  },
  starsMissing: 'Alegeți între 1 și 5 stele.',
  contactsMasked: 'Numerele de telefon și adresele de e-mail din acest text vor fi ascunse.',
  invitation: {
    title: 'Cum a decurs lucrarea?',
    message: 'Părerea dvs. despre {{name}} îi ajută pe alții să aleagă.',
    action: 'Lasă o recenzie',
  },
  own: {
    title: 'Recenzia dvs.',
    edit: 'Modifică recenzia',
    editableUntil: 'O puteți modifica până pe {{date}}, ora {{time}}.',
    hidden: 'Un moderator a ascuns această recenzie',
  },
  form: {
    rating: 'Nota',
    tapAStar: 'Atingeți o stea',
    text: 'Experiența dvs. (opțional)',
    example: 'Punctualitate, preț, calitate',
    signedAs: 'Apare public cu numele „{{name}}”',
    submit: 'Trimite',
    published: 'Vă mulțumim pentru recenzie.',
    saved: 'Recenzia a fost salvată.',
  },
  reply: {
    title: 'Răspunsul meșterului',
    action: 'Răspunde',
    whyHidden: 'Găsiți motivul în notificări.',
    outdated: 'Recenzia a fost modificată după acest răspuns.',
    actionFor: 'Răspunde: {{name}}',
    text: 'Răspunsul dvs.',
    once: 'Puteți răspunde o singură dată. Răspunsul este public și nu se poate modifica.',
    published: 'Răspunsul dvs. este publicat.',
    hidden: 'Un moderator v-a ascuns răspunsul',
  },
  whyReal: {
    title: 'De ce recenziile sunt reale',
    job: {
      title: 'Doar după o lucrare',
      text: 'Poate scrie o recenzie doar clientul care a publicat o cerere, a ales acest meșter și a marcat lucrarea ca finalizată.',
    },
    once: {
      title: 'Una pentru fiecare lucrare',
      text: 'Autorul o poate modifica timp de {{days}} zile. Meșterul poate răspunde o dată, dar nu o poate schimba sau șterge.',
    },
    unpaid: {
      title: 'Nimeni nu plătește',
      text: 'Recenziile apar imediat, bune sau rele, începând cu cele mai noi. Nota este media simplă a stelelor.',
    },
    moderated: {
      title: 'Abuzurile sunt înlăturate',
      text: 'Nu verificăm lucrarea în sine. Oricine poate raporta o recenzie, iar una ascunsă de un moderator nu mai intră în notă.',
    },
  },
};

export const reviewsRefusals = {
  review_before_completion: 'Puteți lăsa o recenzie după ce lucrarea este finalizată.',
  already_reviewed: 'Ați lăsat deja o recenzie pentru această lucrare.',
  review_locked: 'O recenzie poate fi modificată doar în primele {{days}} zile.',
  reviewed_installer_gone: 'Meșterul și-a șters contul și nu mai poate primi recenzii.',
  already_replied: 'Ați răspuns deja la această recenzie.',
};
