export const figures = {
  title: 'Cifrele mele',
  periods: { month: 'Luna aceasta', quarter: '3 luni', year: '12 luni' },
  since: 'Din {{date}}. Se numără și ofertele la lucrările găsite în listă.',
  counts: {
    told: 'Lucrări anunțate',
    applied: 'Oferte trimise',
    won: 'Oferte câștigate',
    completed: 'Lucrări finalizate',
  },
  outcomes: {
    title: 'Ce s-a întâmplat cu ofertele',
    none: 'Nicio ofertă în această perioadă. După prima, vedeți aici ce ați câștigat și de ce ați pierdut restul.',
    won: 'Câștigate',
    waiting: 'Încă așteaptă un răspuns',
    other_chosen: 'Clientul a ales alt meșter',
    request_cancelled: 'Cererea a fost anulată',
    request_expired: 'Clientul nu a ales pe nimeni',
    withdrawn: 'Retrase',
    other: 'Alt motiv',
  },
  seeJobs: 'Vezi lucrările',
  record: {
    title: 'Ce văd clienții pe profil',
    answerLater: 'Timpul de răspuns apare după {{least}} oferte la lucrări despre care v-am anunțat',
    keptLater: 'Procentul de vizite respectate apare după {{least}} vizite',
    rules:
      'Timpul se măsoară de la notificare până la ofertă. O vizită e nerespectată dacă nu ați venit sau ați anulat-o după ce ora era stabilită. Contează ultimele {{latest}}, cu cel mult {{repeats}} oferte și {{repeats}} vizite la același client.',
  },
  wait: {
    minutes: '{{count}} min',
    hours_one: '{{count}} oră',
    hours_few: '{{count}} ore',
    hours_other: '{{count}} de ore',
    days_one: '{{count}} zi',
    days_few: '{{count}} zile',
    days_other: '{{count}} de zile',
  },
  market: {
    title: 'Piața',
    hint: 'Cereri fără ofertă, meșteri noi, grafice',
    parts: {
      unanswered: 'Fără ofertă',
      unreached: 'Nimeni anunțat',
      weeks: 'Pe săptămâni',
      balance: 'Pe județe',
      newcomers: 'Meșteri noi',
    },
    empty: {
      unanswered: 'Nicio cerere nu așteaptă o ofertă',
      unreached: 'Nicio cerere fără meșteri anunțați',
      weeks: 'Nicio cerere în ultimele săptămâni',
      balance: 'Încă nu sunt cereri sau meșteri aici',
      newcomers: 'Încă nu s-a înscris niciun meșter',
    },
    waiting: {
      urgent: 'Urgent',
      posted: 'Publicată {{age}}',
      ends: 'Expiră: {{moment}}',
      reach: 'Meșteri anunțați: {{told}} · Au deschis-o: {{looked}}',
      asked: 'Doar pentru un meșter',
      declined: 'Refuzată de meșterul cerut',
      nobodyElse: 'Doar clientul o poate trimite și altor meșteri.',
      toPhone: 'Meșteri de sunat',
      outOfReach: 'Trebuie să-și mărească raza de {{radius}}',
      nobody: 'Niciun meșter de sunat pe o rază de {{radius}}.',
    },
    newcomer: {
      joined: 'S-a înscris {{age}}',
      open: 'Vezi profilul',
      noProfile: 'Încă fără profil',
      hidden: 'Profil ascuns',
    },
    balance: {
      county: 'Județ',
      everywhere: 'Toată țara',
      explanation:
        'Cererile din ultimele {{days}} de zile și meșterii cu sediul în județ. Lista începe cu locurile unde lipsa de meșteri e cea mai mare.',
      posted: 'Cereri',
      answered: 'Cereri cu ofertă',
      installers: 'Meșteri',
      noInstaller: 'Niciun meșter',
    },
    weeks: {
      explanation:
        'Cererile sunt grupate după săptămâna publicării, care începe luni. Cele recente sunt încă în desfășurare.',
      spoken: 'Săptămâna din {{date}}: {{value}}',
      nothing: 'fără date',
      posted: {
        title: 'Cereri publicate',
        hint: 'Inclusiv cele anulate între timp, fără cele stabilite direct.',
      },
      answered: { title: 'Cereri cu ofertă', hint: 'Au primit cel puțin o ofertă.' },
      wait: {
        title: 'Timp până la prima ofertă',
        hint: 'Jumătate din cererile cu ofertă au așteptat cel mult atât.',
      },
      completed: { title: 'Cereri finalizate', hint: 'Clientul sau meșterul a confirmat lucrarea.' },
    },
  },
};

export const figuresRefusals = {};
