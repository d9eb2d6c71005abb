export const alerts = {
  title: 'Notificări',
  bell: {
    unread_one: 'Notificări: una necitită',
    unread_few: 'Notificări: {{count}} necitite',
    unread_other: 'Notificări: {{count}} necitite',
    many: 'Notificări: peste {{max}} necitite',
  },
  inbox: {
    unread: 'Necitită',
    markAllRead: 'Marchează toate ca citite',
    reviewGone: 'Această recenzie nu mai este disponibilă.',
    empty: 'Nu aveți notificări',
    emptyFor: {
      household: 'Vă anunțăm aici când un meșter răspunde la o cerere.',
      installer: 'Vă anunțăm aici când apare o lucrare în zona dvs.',
    },
  },
  types: {
    new_request: { title: 'Cerere nouă', advice: 'Vedeți lucrarea și trimiteți o ofertă.' },
    new_application: { title: 'Ați primit o ofertă', advice: 'Vedeți cine poate veni și când.' },
    application_accepted: {
      title: 'Oferta dvs. a fost acceptată',
      advice: 'Vedeți adresa și sunați clientul.',
    },
    application_rejected: {
      title: 'Oferta dvs. nu a fost acceptată',
      advice: 'Nu mai trebuie să păstrați ora propusă.',
    },
    request_cancelled: { title: 'Cerere anulată', advice: 'Lucrarea nu mai are loc.' },
    review_received: { title: 'Ați primit o recenzie', advice: 'O puteți citi și puteți răspunde public.' },
    request_expired: { title: 'Cerere expirată', advice: 'Intervalul a trecut fără să fie ales un meșter.' },
    completion_reminder: {
      title: 'Spuneți-ne cum a mers lucrarea',
      advice: 'Dacă este gata, finalizați cererea și lăsați o recenzie.',
    },
    installer_cannot_come: {
      title: 'Meșterul nu mai poate veni',
      advice: 'Publicați cererea din nou ca să primiți alte oferte.',
    },
    moderation_notice: { title: 'Decizie de moderare', advice: 'Vedeți motivul și cui îi puteți scrie.' },
  },
  sms: '{{app}}: {{news}}. Detalii în aplicație.',
  settings: {
    push: 'Notificări pe telefon',
    email: 'Notificări prin e-mail',
    sms: 'Notificări prin SMS',
    quietHours: 'Ore de liniște',
    quietHint: 'Între {{from}} și {{until}} nu vă deranjăm.',
    inboxAlways: 'Găsiți oricând toate notificările la clopoțel.',
    needsEmail: 'Adăugați în cont o adresă de e-mail ca să le primiți.',
    needsPhone: 'Confirmați în cont un număr de mobil ca să le primiți.',
    unavailable: 'Nu sunt disponibile în această versiune a aplicației.',
  },
  permission: {
    askable: 'Permiteți notificările ca să aflați imediat ce apare ceva nou.',
    allow: 'Permite notificările',
    denied: 'Notificările sunt oprite din setările dispozitivului. Le găsiți la clopoțel.',
  },
  mail: {
    open: 'Deschide în aplicație',
    openHint: 'Butonul funcționează pe telefonul pe care aveți aplicația {{app}}.',
    unsubscribe: 'Oprește notificările prin e-mail',
    confirmTitle: 'Opriți notificările prin e-mail?',
    confirmMessage:
      'Le veți găsi în continuare în aplicație. Codurile de intrare în cont vor sosi ca până acum.',
    stoppedTitle: 'Am oprit notificările prin e-mail',
    stoppedMessage: 'Le puteți porni oricând din aplicație, de la Cont.',
    brokenTitle: 'Linkul nu este valabil',
    brokenMessage: 'Poate nu a fost copiat în întregime. Găsiți notificările și setările lor în aplicație.',
    failedTitle: 'Nu am putut salva',
  },
};
