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
    change: { provedPhone: 'Schimbă numărul', email: 'Schimbă e-mailul' },
  },
  signUp: {
    title: 'Creați-vă contul',
    role: 'Cum veți folosi aplicația?',
    roleHint: 'Alegerea nu se mai poate schimba. Pentru celălalt rol vă trebuie un cont nou.',
    acceptsTerms: 'Accept termenii și am citit politica privind datele personale',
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
  language: { title: 'Limba', ro: 'Română', en: 'English' },
  links: { blocked: 'Persoane blocate', moderation: 'Moderare' },
  download: {
    action: 'Descarcă datele mele',
    detail: 'Un fișier cu datele din contul dvs.',
    busy: 'Pregătim fișierul…',
  },
  signOut: {
    action: 'Ieși din cont',
    title: 'Ieșiți din cont?',
    message:
      'Copiile pentru folosirea fără semnal și ciornele netrimise se șterg de pe acest dispozitiv. Contul rămâne neschimbat.',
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
    kept: 'Păstrăm doar conținutul raportat și evidența unei suspendări, timp de 12 luni. Vă puteți crea oricând un cont nou.',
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
  identifier_taken: 'Numărul sau adresa aparține altui cont.',
  identifier_already_set: 'Contul dvs. are deja alt număr sau altă adresă pentru autentificare.',
};
