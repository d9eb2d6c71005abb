export const account = {
  tagline: 'S-a stricat ceva în casă?\nGăsiți cel mai apropiat meșter.',
  identifier: {
    title: 'Intrați în cont',
    either: { label: 'Telefon sau e-mail', placeholder: '07xx xxx xxx' },
    provedPhone: { label: 'Număr de mobil', placeholder: '07xx xxx xxx' },
    email: { label: 'E-mail', placeholder: 'nume@exemplu.ro' },
    hint: 'Vă trimitem un cod de {{digits}} cifre. Fără parolă.',
    send: 'Trimite codul',
    haveCode: 'Am deja un cod',
  },
  code: {
    title: 'Introduceți codul',
    sentTo: { provedPhone: 'Am trimis un SMS la', email: 'Am trimis un e-mail la' },
    label: 'Codul de {{digits}} cifre',
    hint: {
      provedPhone: 'Este valabil {{minutes}} minute.',
      email: 'Este valabil {{minutes}} minute. Căutați-l și în Spam.',
    },
    confirm: 'Confirmă',
    resend: 'Trimite alt cod',
    resendIn: 'Alt cod în {{seconds}}\u00a0s',
    resent: 'V-am trimis un cod nou.',
    accountsOnly:
      'Azi mai putem trimite SMS doar la numerele care au deja cont. Dacă {{identifier}} are, codul este pe drum. Dacă nu, folosiți un e-mail.',
    change: { provedPhone: 'Schimbă numărul', email: 'Schimbă e-mailul' },
  },
  signUp: {
    title: 'Creați-vă contul',
    noAccount: 'Încă nu există un cont pentru {{identifier}}',
    usedOther: {
      provedPhone: 'V-ați înscris înainte cu un e-mail? Intrați cu el, apoi adăugați acest număr din Cont.',
      email:
        'V-ați înscris înainte cu un număr de telefon? Intrați cu el, apoi adăugați această adresă din Cont.',
    },
    useOther: { provedPhone: 'Intră cu e-mailul', email: 'Intră cu numărul' },
    role: 'Cum veți folosi aplicația?',
    roleHint: 'Alegerea nu se mai poate schimba. Pentru celălalt rol vă trebuie un cont nou.',
    acceptsTerms: 'Accept termenii și am citit politica de confidențialitate',
    submit: 'Creează contul',
  },
  roles: {
    household: { name: 'Client', hint: 'Caut un meșter pentru locuința mea.' },
    installer: { name: 'Meșter', hint: 'Ofer servicii, pe cont propriu sau ca firmă.' },
  },
  details: {
    title: 'Datele dvs.',
    edit: 'Modifică datele',
    name: 'Prenume și nume',
    phone: 'Telefon de contact',
    nameHint: {
      household: 'Meșterii văd doar prenumele și inițiala numelui.',
      installer: 'Numele pe care îl văd clienții se alege în profil.',
    },
    phoneHint: {
      household: 'Îl vede doar meșterul a cărui ofertă o acceptați.',
      installer: 'Numărul la care vă sună clienții se alege în profil.',
    },
    saved: 'Datele au fost salvate.',
    moderator: 'Moderator',
  },
  methods: {
    title: 'Intrați în cont cu',
    add: { provedPhone: 'Adaugă un număr de mobil', email: 'Adaugă un e-mail' },
    why: 'Încă un mod de a intra în cont și de a primi notificări.',
    added: 'Gata. De acum puteți intra în cont și așa.',
  },
  change: {
    action: 'Schimbă',
    actionFor: 'Schimbă {{identifier}}',
    title: { provedPhone: 'Schimbați numărul', email: 'Schimbați e-mailul' },
    effect: {
      provedPhone:
        'Cu noul număr veți intra în cont și veți primi notificări. Va fi și telefonul dvs. de contact.',
      email: 'Cu noua adresă veți intra în cont și veți primi notificări.',
    },
    alsoPublic: 'Afișează-l și în profilul meu public',
    waiting: 'Treceți la {{identifier}}',
    waitingDetail: 'Schimbarea se face automat pe {{date}}, în jurul orei {{time}}.',
    vouchTitle: 'Confirmați că sunteți dvs.',
    vouchIntro: 'Ca schimbarea să se facă acum, introduceți un cod trimis acolo unde îl primeați până azi.',
    vouchWith: 'Cod la {{identifier}}',
    wait: 'Nu mai am acces: aștept {{days}} zile',
    finishNow: 'Confirmă acum',
    cancel: 'Anulează schimbarea',
    cancelled: 'Schimbarea a fost anulată.',
    done: 'Gata. De acum intrați în cont cu {{identifier}}.',
    message: {
      heading: 'Se schimbă modul în care intrați în cont',
      added: {
        provedPhone: 'În contul dvs. a fost adăugat un număr de telefon, cu care se poate intra în el.',
        email: 'În contul dvs. a fost adăugată o adresă de e-mail, cu care se poate intra în el.',
      },
      warning: {
        provedPhone: 'Contul dvs. trece pe alt număr de telefon în cel mult {{days}} zile.',
        email: 'Contul dvs. trece pe altă adresă de e-mail în cel mult {{days}} zile.',
      },
      stop: 'Nu ați cerut asta? Opriți',
      done: 'De acum intrați în cont cu {{identifier}}.',
      failed: 'Nu am putut trece contul dvs. pe {{identifier}}. Intrați în cont ca până acum.',
    },
    page: {
      stop: 'Oprește și deconectează tot',
      ask: {
        title: 'Opriți schimbarea?',
        text: 'Cineva conectat la contul dvs. a cerut adăugarea sau schimbarea unui telefon sau e-mail. Dacă nu ați fost dvs., opriți-o. Toate dispozitivele vor fi deconectate, iar un număr sau o adresă adăugată în ultimele 3 zile se șterge.',
      },
      stopped: {
        title: 'Schimbarea a fost oprită',
        text: 'Toate dispozitivele sunt deconectate. Intrați din nou în aplicație și verificați în Cont secțiunea „Intrați în cont cu”.',
      },
      over: {
        title: 'Nicio schimbare în așteptare',
        text: 'A fost deja oprită sau făcută. Dacă nu mai puteți intra în cont, scrieți-ne la adresa de mai jos.',
      },
    },
  },
  elsewhere: {
    action: 'Deconectează celelalte dispozitive',
    detail: 'Pentru un telefon pierdut sau împrumutat',
    title: 'Deconectați celelalte dispozitive?',
    message:
      'Ele pierd accesul imediat, iar linkurile către lucrări trimise până acum nu mai funcționează. Dacă ați pierdut și cartela SIM, blocați-o la operator sau schimbați numărul aici.',
    added: {
      title: 'Ștergeți și {{identifier}}?',
      message: 'A apărut de curând în contul dvs. Cine primește coduri acolo poate intra din nou.',
      remove: 'Șterge',
      keep: 'Îmi aparține',
    },
    cancelsChange: 'Se anulează și trecerea la {{identifier}}.',
    confirm: 'Deconectează',
    done: 'Contul mai este deschis doar aici.',
  },
  language: { title: 'Limba', ro: 'Română', en: 'English' },
  links: { blocked: 'Persoane blocate', moderation: 'Moderare' },
  download: {
    action: 'Descarcă datele mele',
    detail: 'O arhivă cu datele și fotografiile dvs.',
    busy: 'Pregătim fișierul…',
  },
  signOut: {
    action: 'Ieși din cont',
    title: 'Ieșiți din cont?',
    message:
      'Datele salvate și ciornele netrimise se șterg de pe acest dispozitiv. Contul rămâne neschimbat.',
  },
  deletion: {
    action: 'Șterge contul',
    title: 'Ștergeți contul?',
    warning: 'Contul nu mai poate fi recuperat.',
    household:
      'Cererile deschise și cele cu meșter ales se anulează. Datele, adresele, fotografiile, favoriții și notificările se șterg. Recenziile rămân, fără numele dvs.',
    installer:
      'Ofertele se retrag, iar lucrările acceptate se anulează și clienții lor sunt anunțați. Profilul, fotografiile, răspunsurile și notificările se șterg.',
    alsoReviews: 'Șterge și recenziile mele',
    confirm: 'Șterge definitiv',
    done: 'Contul dvs. a fost șters.',
  },
  deletionPage: {
    intro:
      'Aici vă puteți șterge contul Vine Meșterul și datele din el, fără aplicație. Mai întâi trimitem un cod la telefonul sau e-mailul cu care intrați în cont.',
    household: 'Dacă sunteți client',
    installer: 'Dacă sunteți meșter',
    noAccount: 'Nu există niciun cont pentru {{identifier}}, așa că nu am avut ce șterge.',
    kept: 'Timp de 12 luni păstrăm doar conținutul raportat, o eventuală suspendare, blocările contului și numărul de recenzii și lucrări cu fiecare meșter. Vă puteți crea oricând un cont nou.',
    startAgain: 'Începe din nou',
  },
  message: {
    sms: '{{code}} este codul dvs. Vine Meșterul. Este valabil {{minutes}} minute. Nu îl spuneți nimănui.',
    subject: '{{code}} este codul dvs. Vine Meșterul',
    heading: 'Codul dvs.',
    lifetime:
      'Poate fi folosit o singură dată, în {{minutes}} minute. Nu îl spuneți nimănui: echipa noastră nu vi-l va cere.',
    notYou: 'Dacă nu ați cerut un cod, puteți ignora acest mesaj.',
  },
  problems: {
    identifier: 'Scrieți un număr de mobil sau o adresă de e-mail.',
    email: 'Scrieți adresa de e-mail întreagă, de exemplu nume@exemplu.ro.',
    mobile: 'Scrieți un număr de mobil de 10 cifre, care începe cu 07.',
    landline: 'Un telefon fix nu poate primi codul. Folosiți un număr de mobil sau un e-mail.',
    noSmsThere: 'Nu putem trimite SMS la acest număr. Folosiți un mobil din România sau un e-mail.',
    emailOnly: 'Trimitem coduri doar prin e-mail. Scrieți adresa dvs. de e-mail.',
    code: 'Scrieți cele {{digits}} cifre ale codului.',
    role: 'Alegeți Client sau Meșter.',
    name: 'Scrieți numele cu litere.',
    terms: 'Acceptați termenii ca să vă putem crea contul.',
  },
};

export const accountRefusals = {
  code_wrong: 'Codul este greșit. Verificați cifrele și încercați din nou.',
  code_replaced: 'Acesta este un cod mai vechi. Folosiți ultimul cod primit.',
  code_expired: 'Codul a expirat sau a fost deja folosit. Cereți unul nou.',
  code_exhausted: 'Ați greșit acest cod de prea multe ori. Cereți unul nou.',
  code_delayed: 'Prea multe coduri greșite. Încercați din nou peste {{count}} min.',
  too_many_codes: 'Ați cerut prea multe coduri într-o oră. Încercați din nou peste {{count}} min.',
  code_not_sent: 'Nu am putut trimite codul. Încercați din nou în câteva clipe.',
  code_not_sent_unanswered: 'Nu știm sigur dacă a plecat codul. Dacă îl primiți, alegeți „Am deja un cod”.',
  sms_paused: 'Acum nu putem trimite coduri prin SMS. Folosiți un e-mail sau reveniți mâine.',
  too_many_codes_usable:
    'Putem trimite alt cod abia peste {{count}} min. Până atunci este valabil ultimul cod trimis.',
  identifier_taken:
    'Numărul sau adresa aparține altui cont. Dacă și acela este al dvs., intrați în el și ștergeți-l mai întâi.',
  identifier_unchanged: 'Intrați deja în cont așa.',
  identifier_cannot_vouch: 'Schimbarea nu poate fi confirmată cu acest număr sau această adresă.',
  no_change_waiting: 'Nu mai este nicio schimbare în așteptare.',
  warning_not_sent:
    'Nu am putut anunța numărul sau e-mailul actual, așa că nu s-a schimbat nimic. Cereți alt cod și încercați mai târziu.',
  identifier_already_set: 'Contul dvs. are deja alt număr sau altă adresă pentru autentificare.',
};
