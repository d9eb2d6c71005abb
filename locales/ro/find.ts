export const find = {
  newRequest: 'Cerere nouă',
  callMeanwhile: 'Între timp, sunați un meșter din apropiere',
  onMap_one: 'Pe hartă: primul meșter',
  onMap_few: 'Pe hartă: primii {{count}} meșteri',
  onMap_other: 'Pe hartă: primii {{count}} de meșteri',
  order: { nearest: 'Cei mai apropiați', topRated: 'Cei mai apreciați' },
  origin: {
    label: 'Locul căutării',
    question: 'Unde aveți nevoie de meșter?',
    reason: 'Folosim locul ca să vă arătăm cei mai apropiați meșteri. Ei nu văd de unde căutați.',
    locating: 'Căutăm locația…',
    choose: 'Alege localitatea',
    lastKnown: 'Nu am putut afla unde sunteți acum, așa că vă arătăm meșterii de lângă ultima poziție.',
  },
  filters: {
    title: 'Filtre',
    radius: 'Distanță',
    categories: 'Categorii',
    installers: 'Meșteri',
    area: 'Doar dintr-un județ sau o localitate',
    workingNowHint: 'Doar cei aflați în timpul programului',
    emergenciesHint: 'Pot fi chemați la avarii',
    topRatedHint: 'Întâi notele mari, cu cel puțin {{reviews}}',
    reset: 'Resetează',
    apply: 'Arată meșterii',
    remove: 'Scoate filtrul: {{filter}}',
  },
  empty: {
    title: 'Nu am găsit niciun meșter; măriți raza.',
    widen: 'Caută pe o rază de {{distance}}',
    nobody: 'Nu am găsit pe nimeni nici la {{distance}}. Încercați alt loc sau mai puține filtre.',
    clear: 'Șterge filtrele',
  },
  ranking: {
    title: 'Cum ordonăm rezultatele',
    nearest: {
      title: 'După distanță',
      text: 'La „Cei mai apropiați” măsurăm în linie dreaptă, de la locul ales până la sediul meșterului. La aceeași distanță contează nota, apoi numărul de recenzii.',
    },
    topRated: {
      title: 'După notă',
      text: 'La „Cei mai apreciați” apar doar meșterii cu cel puțin {{reviews}}. Contează nota medie, apoi numărul de recenzii, apoi distanța. Poate lăsa o recenzie doar cine a încheiat o lucrare prin aplicație.',
    },
    listed: {
      title: 'Cine apare în listă',
      text: 'Toți meșterii care se potrivesc filtrelor, în afară de cei indisponibili, ascunși de un moderator sau blocați de dvs. „Acoperă zona dvs.” înseamnă că sunteți în raza lor de lucru.',
    },
    unpaid: {
      title: 'Fără locuri plătite',
      text: 'Nimeni nu poate plăti ca să apară în listă sau ca să urce în ea.',
    },
  },
};
