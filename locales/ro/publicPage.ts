export const publicPage = {
  rating: 'Nota medie',
  services: 'Servicii',
  request: 'Cere o ofertă în aplicație',
  open: 'Vezi profilul în aplicație',
  noApp: 'Nu aveți aplicația?',
  allReviews: 'Vezi toate recenziile în aplicație',
  replyInApp: 'Răspunsul meșterului este în aplicație.',
  gone: {
    title: 'Această pagină nu este disponibilă',
    message: 'Verificați linkul sau căutați un meșter din apropiere în aplicația Vine Meșterul.',
  },
  sheet: {
    code: 'Cod QR care deschide pagina meșterului',
    scan: 'Scanați cu camera telefonului pentru servicii, program și recenzii.',
    howToPrint:
      'Alegeți „Tipărește” din meniul browserului. Pe telefon, îl găsiți la „Trimite” sau „Partajează”.',
  },
  booking: {
    title: 'Ați stabilit o vizită cu meșterul dvs.?',
    explanation:
      'Treceți-o în aplicație, iar meșterul o confirmă. Vă amintim de vizită, iar la sfârșit puteți lăsa o recenzie.',
    needsApp: 'Dacă nu aveți încă aplicația, instalați-o gratuit, apoi deschideți din nou acest link.',
    action: 'Continuă în aplicație',
  },
  card: {
    title: 'Aduceți-vă clienții',
    switch: 'Pagină publică',
    whenOff:
      'O pagină web cu profilul, telefonul și recenziile dvs., fără punctul de pe hartă. O poate vedea oricine, inclusiv motoarele de căutare.',
    whenOn: 'Oricine o poate vedea, fără cont.',
    whenHidden: 'Nu poate fi văzută cât timp profilul este ascuns.',
    turnedOn: 'Pagina dvs. este publică.',
    turnedOff: 'Pagina dvs. nu mai este publică.',
    share: 'Distribuie',
    view: 'Vezi pagina',
    print: 'Cod QR de tipărit',
    printHint: 'Pentru mașină, vitrină sau avizier',
    booking: 'Trimite unui client un link de programare',
    bookingHint: 'Pentru o vizită pe care ați stabilit-o deja',
    linkCopied: 'Nu am putut deschide browserul. Linkul a fost copiat.',
  },
  recommend: 'Recomandă',
  messages: {
    own: '{{name}}: servicii, program și recenzii. {{link}}',
    recommendation: 'Vă recomand un meșter: {{name}}. {{link}}',
    booking: '{{name}}: treceți aici vizita pe care am stabilit-o, ca să o confirm. {{link}}',
  },
};
