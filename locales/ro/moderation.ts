export const moderation = {
  title: 'Moderare',
  deletedAccount: 'Cont șters',
  stars_one: 'O stea',
  stars_few: '{{count}} stele',
  stars_other: '{{count}} de stele',
  hidden: 'Conținut ascuns',
  reason: 'Motiv',
  kinds: {
    profile: 'Profil',
    review: 'Recenzie',
    reply: 'Răspuns',
    request: 'Cerere',
    application: 'Ofertă',
    account: 'Cont',
  },
  reasons: {
    abuse: { name: 'Abuz', hint: 'Jigniri, amenințări, ură sau imagini indecente' },
    fraud: { name: 'Fals sau înșelătorie', hint: 'Afirmații inventate sau o încercare de a lua bani' },
    personal_data: { name: 'Date personale', hint: 'Adresa, numărul sau fotografia cuiva' },
    spam: { name: 'Spam', hint: 'Reclamă sau ceva fără legătură cu lucrarea' },
    other: { name: 'Altceva', hint: 'Spuneți-ne în câteva cuvinte' },
  },
  report: {
    open: {
      profile: 'Raportează profilul',
      review: 'Raportează recenzia',
      reply: 'Raportează răspunsul',
      request: 'Raportează cererea',
      application: 'Raportează oferta',
    },
    intro: 'Un moderator va verifica. Nu îi spunem autorului cine a raportat.',
    chooseReason: 'Alegeți un motiv.',
    details: 'Detalii',
    explain: 'Spuneți-ne ce nu este în regulă.',
    send: 'Trimite raportarea',
    sent: 'Vă mulțumim. Raportarea a fost trimisă.',
  },
  blocks: {
    title: 'Persoane blocate',
    block: 'Blochează',
    blockNamed: 'Blochează: {{name}}',
    unblock: 'Deblochează',
    unblockNamed: 'Deblochează: {{name}}',
    question: 'Blocați contul „{{name}}”?',
    effect: {
      household:
        'Dispare din listele dvs. și nu vă mai poate trimite oferte. Dacă i-ați acceptat o ofertă, nu vă mai vede adresa și numărul în aplicație; anulați și cererea, ca să nu mai vină. Nu îi spunem despre blocare.',
      installer:
        'Dispare din listele dvs. și nu îi mai primiți cererile. Renunțați și la lucrările pe care le mai aveați de făcut pentru această persoană. Nu îi spunem despre blocare.',
    },
    blocked: 'Ați blocat contul „{{name}}”',
    unblocked: 'Ați deblocat contul „{{name}}”',
    since: 'Cont blocat {{age}}',
    intro: 'Aceste persoane nu apar în listele dvs. și nu pot lucra cu dvs. Ele nu sunt anunțate.',
    empty: 'Nu ați blocat pe nimeni',
    emptyHint: 'Ca să blocați pe cineva, apăsați stegulețul de pe profilul, cererea sau oferta sa.',
  },
  counts: {
    waiting: 'De verificat',
    hiddenProfiles: 'Profiluri ascunse',
    hiddenReviews: 'Recenzii ascunse',
    suspended: 'Conturi suspendate',
  },
  views: {
    queue: 'Raportări',
    profiles: 'Profiluri',
    reviews: 'Recenzii',
    suspended: 'Suspendări',
    log: 'Jurnal',
  },
  queue: {
    reports_one: 'O raportare',
    reports_few: '{{count}} raportări',
    reports_other: '{{count}} de raportări',
    own: 'Vă privește, așa că va decide alt moderator.',
    empty: 'Nicio raportare de verificat',
    emptyHint: 'Cele noi apar aici, începând cu cea mai veche.',
  },
  profiles: {
    search: 'Nume, firmă sau număr de telefon',
    hint: 'Scrieți cuvinte întregi. Cât timp câmpul este gol, vedeți profilurile ascunse.',
    noneHidden: 'Niciun profil nu este ascuns',
    noneFound: 'Niciun profil nu se potrivește',
    noneFoundHint: 'Încercați un singur cuvânt din nume sau numărul de telefon.',
  },
  reviews: {
    hiddenOnly: 'Doar ascunse',
    of: 'Despre {{name}}',
    show: 'Vezi recenziile',
    replyTo: 'Răspuns pentru {{name}}',
    empty: 'Nicio recenzie aici',
  },
  suspended: { empty: 'Niciun cont nu este suspendat' },
  log: {
    by: 'A decis: {{name}}',
    empty: 'Încă nu există decizii',
    emptyHint: 'Fiecare decizie rămâne aici 12 luni și nimeni nu o poate modifica.',
  },
  actions: {
    hide: {
      name: 'Ascunde',
      hint: 'Ceilalți nu mai văd conținutul. Poate fi restabilit.',
      done: 'Conținut ascuns',
    },
    remove: {
      name: 'Elimină',
      hint: 'Se închide, iar textul și fotografiile se șterg definitiv.',
      done: 'Conținut eliminat',
    },
    restore: { name: 'Restabilește', hint: 'Ceilalți văd din nou conținutul.', done: 'Conținut restabilit' },
    dismiss: {
      name: 'Respinge raportările',
      hint: 'Nu se schimbă nimic, iar autorul nu este anunțat.',
      done: 'Raportări respinse',
    },
    suspend: {
      name: 'Suspendă contul',
      hint: 'Titularul nu mai poate folosi aplicația. Cererile, ofertele și lucrările sale în curs se încheie.',
      done: 'Cont suspendat',
    },
    lift: {
      name: 'Ridică suspendarea',
      hint: 'Titularul poate folosi din nou aplicația.',
      done: 'Suspendare ridicată',
    },
  },
  decision: {
    asReported: 'La momentul raportării',
    asNow: 'Cum arată acum',
    gone: 'Conținutul a fost șters între timp.',
    title: 'Decizie',
    chooseAction: 'Alegeți o decizie.',
    reasonForAuthor: 'Autorul va citi acest motiv.',
    reasonForLog: 'Doar moderatorii vor citi acest motiv.',
    apply: 'Aplică decizia',
    question: 'Confirmați decizia „{{action}}”?',
    wordings: {
      abuse: { name: 'Abuz', text: 'Jignirile, amenințările și conținutul indecent nu sunt permise.' },
      fraud: { name: 'Înșelător', text: 'Informațiile false sau înșelătoare nu sunt permise.' },
      personal_data: { name: 'Date personale', text: 'Datele personale ale altora nu pot fi publicate.' },
      spam: { name: 'Spam', text: 'Reclamele și conținutul fără legătură cu lucrarea nu sunt permise.' },
      fine: { name: 'Respectă regulile', text: 'Am verificat și nu a fost încălcată nicio regulă.' },
    },
  },
  notice: {
    title: 'Decizie de moderare',
    taken: {
      profile: {
        title: 'Profilul dvs. este ascuns',
        effect: 'Clienții nu vă pot găsi, iar dvs. nu puteți vedea lucrări noi și nici trimite oferte.',
      },
      review: {
        title: 'Recenzia dvs. a fost ascunsă',
        effect: 'Ceilalți nu o mai văd și nu mai contează la nota meșterului.',
      },
      reply: { title: 'Răspunsul dvs. a fost ascuns', effect: 'Nu mai apare sub recenzie.' },
      request: {
        title: 'Cererea dvs. a fost eliminată',
        effect: 'Este închisă, iar textul și fotografiile ei nu mai apar.',
      },
      application: {
        title: 'Oferta dvs. a fost eliminată',
        effect: 'Nu mai poate fi acceptată, iar mesajul ei nu mai apare.',
      },
      account: {
        title: 'Contul dvs. este suspendat',
        effect:
          'Nu puteți folosi aplicația până când un moderator ridică suspendarea. Cererile, ofertele și lucrările dvs. în curs au fost încheiate.',
      },
    },
    undone: {
      restore: {
        title: 'Conținutul dvs. a fost restabilit',
        effect: 'Un moderator l-a verificat din nou și nu mai este ascuns.',
      },
      lift: { title: 'Suspendarea a fost ridicată', effect: 'Puteți folosi din nou aplicația.' },
    },
    appeal:
      'Dacă credeți că este o greșeală, scrieți-ne la {{email}} și cineva din echipă va verifica din nou.',
    write: 'Scrie-ne',
    copied: 'Adresa de e-mail a fost copiată',
    terms: 'Citește termenii',
    outlives: 'Ștergerea contului nu anulează suspendarea.',
  },
};

export const moderationRefusals = {
  report_own: 'Nu puteți raporta ce ați scris dvs.',
  block_self: 'Nu vă puteți bloca propriul cont.',
  too_many_blocks: 'Puteți bloca cel mult {{max}} de persoane. Deblocați mai întâi pe cineva din Cont.',
  own_matter: 'Vă privește, așa că trebuie să decidă alt moderator.',
  already_decided: 'S-a luat deja o decizie aici. Verificați din nou.',
};
