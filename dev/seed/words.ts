import type { Authorisation, Category } from '@/types/category';

export const MEN =
  'Andrei Vasile Gheorghe Mihai Florin Adrian Marius Cristian Daniel Sorin Cosmin Radu Bogdan Ionuț Nicolae Ștefan Lucian Ovidiu Attila Călin Dorin Liviu Petru Emil'.split(
    ' ',
  );
export const WOMEN =
  'Elena Ioana Andreea Mihaela Cristina Gabriela Daniela Alina Simona Roxana Carmen Irina'.split(' ');
export const SURNAMES =
  'Pop Popa Ionescu Dumitru Stan Stoica Rusu Munteanu Matei Constantin Marin Moldovan Lazăr Ciobanu Florea Ilie Oprea Toma Șerban Neagu Sandu Ungureanu Barbu Nistor Crișan Szabó Olteanu Lungu Preda Țurcanu'.split(
    ' ',
  );

type Trade = {
  brands: string[];
  authorisation?: Authorisation;
  about: string;
  jobs: [title: string, description: string][];
};

export const TRADES: Record<Category, Trade> = {
  thermal: {
    brands: ['Termo', 'Calor', 'Instal'],
    authorisation: 'iscir',
    about: 'Reparații și revizii de centrale, calorifere și încălzire în pardoseală.',
    jobs: [
      ['Calorifer rece în dormitor', 'L-am aerisit de două ori, dar rămâne rece în partea de jos.'],
      ['Revizie la centrală', 'Centrala are șase ani și trebuie făcută verificarea periodică.'],
      ['Scade presiunea în centrală', 'Completez cu apă la două zile, dar nu văd pe unde pierde.'],
    ],
  },
  sanitary: {
    brands: ['Sanit', 'Instal'],
    about: 'Montaj de obiecte sanitare, înlocuiri de țevi și desfundări.',
    jobs: [
      ['Curge sub chiuvetă', 'Picură de la sifon și s-a udat dulapul din bucătărie.'],
      ['Rezervorul WC nu se oprește', 'Apa curge întruna în vas. Rezervorul este încastrat.'],
    ],
  },
  ventilation: {
    brands: ['Clima', 'Frigo'],
    authorisation: 'fgas',
    about: 'Montaj, igienizare și încărcare cu freon pentru aer condiționat.',
    jobs: [['Aerul condiționat picură', 'Unitatea din sufragerie lasă apă pe perete după zece minute.']],
  },
  water: {
    brands: ['Hidro', 'Aqua'],
    about: 'Hidrofoare, pompe submersibile, filtre și branșamente.',
    jobs: [['Hidroforul pornește întruna', 'Pornește la câteva secunde, chiar și cu robinetele închise.']],
  },
  electrical: {
    brands: ['Electro', 'Volt'],
    authorisation: 'anre_electrical',
    about: 'Tablouri electrice, prize, iluminat și depistarea defectelor.',
    jobs: [
      ['Sare siguranța la bucătărie', 'Sare de fiecare dată când pornesc cuptorul electric.'],
      ['Tablou electric de schimbat', 'Apartament cu două camere, încă pe siguranțe cu filet.'],
    ],
  },
  renewable: {
    brands: ['Solar', 'Eco'],
    authorisation: 'anre_electrical',
    about: 'Sisteme fotovoltaice, panouri solare și pompe de căldură.',
    jobs: [['Invertorul dă eroare', 'Sistem de 5 kW. Se oprește la prânz și repornește singur.']],
  },
  post_install_repair: {
    brands: ['Finisaje', 'Renov'],
    about: 'Tencuieli, glet, zugrăveli și faianță după lucrări de instalații.',
    jobs: [['Perete de refăcut după țevi', 'Au rămas doi metri de șanț pe hol, de tencuit și zugrăvit.']],
  },
};

/** For one star, two stars and so on. */
export const REVIEW_TEXTS = [
  ['Nu a rezolvat problema și nu a mai răspuns la telefon.'],
  ['A întârziat două ore și a trebuit să revină.', 'A costat mai mult decât ne înțeleseserăm.'],
  ['Lucrarea e în regulă, dar a lăsat mizerie.', 'A rezolvat abia a doua oară.', ''],
  ['Treabă bună, cu o mică întârziere.', 'Preț corect, a explicat ce a schimbat.', 'Serios și ordonat.', ''],
  [
    'A venit în aceeași zi și a rezolvat pe loc.',
    'Punctual, curat și la prețul spus la telefon.',
    'A avut piesa în mașină. Recomand!',
    'Ne-a salvat într-o seară de duminică.',
    'Om de cuvânt. Îl mai chemăm.',
    '',
  ],
];
