export const legal = {
  contact: {
    title: 'Contact',
    write: 'Scrie-ne',
  },
  help: {
    title: 'Ajutor',
    link: 'Ajutor și informații legale',
    summary:
      'Aveți o întrebare, o reclamație sau nu puteți intra în cont? Scrieți-ne la {{email}}, în română sau în engleză.',
    sections: [
      {
        heading: 'Cât costă?',
        paragraphs: [
          'Aplicația este gratuită pentru clienți și meșteri. Prețul lucrării îl stabiliți cu meșterul și i-l plătiți direct.',
        ],
      },
      {
        heading: 'Nu am primit codul',
        paragraphs: [
          'Verificați numărul sau adresa și căutați mesajul în Spam. Puteți cere cinci coduri pe oră și doar ultimul este valabil.',
        ],
      },
      {
        heading: 'Cine îmi vede adresa și telefonul?',
        paragraphs: [
          'Doar meșterul a cărui ofertă o acceptați. Ceilalți văd localitatea și un punct rotunjit la circa 1 km.',
        ],
      },
      {
        heading: 'Meșterii sunt verificați?',
        paragraphs: [
          'Autorizațiile sunt declarate de fiecare meșter. „Document văzut” înseamnă că un moderator a văzut o fotografie a actului; nu îl verificăm la emitent. Cereți să vedeți actele, mai ales pentru lucrări la gaze, centrale și instalații electrice. O recenzie poate fi scrisă doar de un client care a ales acel meșter în aplicație.',
        ],
      },
      {
        heading: 'Mi-am pierdut telefonul sau am alt număr',
        paragraphs: [
          'Intrați în cont de pe orice dispozitiv și alegeți în Cont „Deconectează celelalte dispozitive”. Tot acolo puteți schimba numărul sau e-mailul: imediat, cu un cod primit pe unul la care mai aveți acces, sau altfel după 3 zile.',
        ],
      },
      {
        heading: 'Cum îmi schimb rolul?',
        paragraphs: [
          'Rolul nu se poate schimba. Creați alt cont, cu alt număr sau e-mail, ori ștergeți contul actual și înscrieți-vă din nou.',
        ],
      },
      {
        heading: 'Sunt meșter și lipsesc o perioadă',
        paragraphs: [
          'Alegeți în profil perioada în care nu lucrați. Nu mai apăreți în căutări și reveniți automat la sfârșitul ei.',
        ],
      },
      {
        heading: 'Cineva se poartă nepotrivit',
        paragraphs: [
          'Raportați profilul, recenzia, cererea sau oferta, iar un moderator va analiza cazul. Puteți și să blocați persoana; ea nu este anunțată.',
        ],
      },
    ],
  },
  terms: {
    title: 'Termeni',
    about: 'Regulile de folosire a aplicației',
    summary:
      'Noi punem în legătură clienții cu meșterii. Lucrarea, prețul și garanția se stabilesc între ei.',
    sections: [
      {
        heading: 'Cine suntem',
        paragraphs: [
          'Aplicația Vine Meșterul este administrată de {{name}}, {{address}}, cu numărul de înregistrare {{registration}}. Utilizatorii și autoritățile ne pot scrie la {{email}}.',
        ],
      },
      {
        heading: 'Serviciul',
        paragraphs: [
          'Aplicația este gratuită. Meșterii nu sunt angajații noștri, nu încasăm plăți sau comisioane și nu suntem parte în înțelegerea dvs. Estimarea dintr-o ofertă este orientativă.',
          'Acesta nu este un serviciu de urgență și nu putem garanta că vă va răspunde un meșter. În caz de pericol, sunați la 112.',
        ],
      },
      {
        heading: 'Contul dvs.',
        paragraphs: [
          'Trebuie să aveți cel puțin 18 ani și să dați date reale. Rolul ales nu se poate schimba. Nu spuneți nimănui codurile primite. Vă puteți șterge contul oricând.',
        ],
      },
      {
        heading: 'Meșterii',
        paragraphs: [
          'Răspundeți pentru autorizațiile cerute de lucrările dvs., pentru taxe, garanții și obligațiile față de consumatori. Afișăm ce declarați și precizăm când un moderator a văzut o fotografie a documentului.',
          'Rezultatele sunt ordonate după distanță sau, la alegere, după notă. Nimeni nu poate plăti pentru un loc mai bun.',
        ],
      },
      {
        heading: 'Ce publicați',
        paragraphs: [
          'Nu publicați conținut ilegal, fals, amenințător sau jignitor, reclame ori datele și fotografiile altcuiva. O recenzie trebuie să descrie experiența dvs. cu acea lucrare și nu poate fi cumpărată.',
          'Ce publicați vă aparține. Ne permiteți să păstrăm și să afișăm acest conținut în aplicație, pentru ca serviciul să funcționeze.',
        ],
      },
      {
        heading: 'Moderarea',
        paragraphs: [
          'Orice utilizator poate raporta conținut. Un om, nu un program, hotărăște dacă îl ascunde sau suspendă contul, iar noi comunicăm motivul. A treia recenzie a unui client pentru același meșter în 12 luni și cele de după ea sunt reținute automat până le vede un moderator. Puteți contesta decizia la {{email}}.',
        ],
      },
      {
        heading: 'Răspundere și litigii',
        paragraphs: [
          'În limitele legii, nu răspundem pentru lucrări, pentru ce publică utilizatorii sau pentru întreruperi. Nimic de aici nu vă limitează drepturile de consumator.',
          'Se aplică legea română. Vă puteți adresa Autorității Naționale pentru Protecția Consumatorilor (anpc.ro) sau instanțelor. Anunțăm orice schimbare a termenilor cu cel puțin 15 zile înainte.',
        ],
      },
    ],
  },
  privacy: {
    title: 'Confidențialitate',
    fullTitle: 'Politica de confidențialitate',
    about: 'Ce păstrăm, cine vede și ce drepturi aveți',
    summary:
      'Adresa și telefonul unui client ajung doar la meșterul ales de el. Nu vindem date și nu afișăm reclame.',
    sections: [
      {
        heading: 'Cine răspunde de date',
        paragraphs: [
          'Operatorul datelor dvs. este {{name}}, {{address}}, cu numărul de înregistrare {{registration}}. Pentru orice ține de această pagină, scrieți la {{email}}.',
        ],
      },
      {
        heading: 'Ce folosim și de ce',
        paragraphs: [
          'Ca să vă oferim serviciul cerut (art. 6 alin. 1 lit. b din RGPD): numele, rolul, telefonul, e-mailul, limba și preferințele; profilul, cererile, adresele, fotografiile, ofertele, mesajele, sumele pe care spuneți că le-ați plătit, recenziile și favoriții; fotografiile autorizațiilor (văzute doar de moderatori); notificările, momentul trimiterii lor și identificatorii dispozitivelor care le primesc; pentru meșteri, cererile pe care le-ați deschis, clientul văzând doar câți meșteri le-au deschis.',
          'Dacă salvați o locuință, păstrăm adresa, aparatele, termenele, lucrările și fotografiile lor, precum și numele și numărul celui care deschide ușa; vă rugăm să îl informați. Pentru un meșter păstrăm programările proprii, numele tehnicienilor și, timp de 12 luni, cifre despre lucrările sale; profilul arată în cât timp răspunde de obicei și câte dintre ultimele vizite le-a respectat. Pe cine ați sunat rămâne notat doar în telefonul dvs.',
          'În interesul nostru legitim de a avea un serviciu sigur și funcțional (art. 6 alin. 1 lit. f): raportările, blocările și deciziile moderatorilor; numărul de încercări pentru fiecare cont și adresă IP; jurnale tehnice; rapoarte de eroare, din care eliminăm datele personale.',
          'Cu permisiunea dvs., poziția dispozitivului ordonează rezultatele căutării. Păstrăm o poziție doar când o puneți într-o cerere sau în profil. Din fotografii eliminăm datele de localizare.',
        ],
      },
      {
        heading: 'Cine le vede',
        paragraphs: [
          'Toți utilizatorii cu cont văd profilul unui meșter, inclusiv telefonul și punctul de pe hartă, și recenziile lui, cu prenumele și inițiala fiecărui autor. Dacă meșterul își pornește pagina publică, oricine, inclusiv motoarele de căutare, vede profilul fără punctul de pe hartă și cele mai noi recenzii, doar cu inițialele autorilor.',
          'Meșterii văd textul și fotografiile unei cereri, prenumele și inițiala clientului și un punct rotunjit la circa 1 km. Doar meșterul ales vede adresa exactă și telefonul, până când vizita se anulează sau cererea se închide automat, ori timp de 30 de zile de la finalizare. Moderatorii nu le văd niciodată. Telefoanele, e-mailurile și adresele din textul cererii sau din numele clientului sunt ascunse pentru toți, în afară de acel meșter. O cerere închisă este văzută doar de cei care au trimis oferte.',
          'Locuințele și istoricul lor le vedeți doar dvs. O cerere arată aparatul ales pentru ea, iar meșterul acceptat vede cine deschide ușa. O cerere trimisă unui singur meșter nu este arătată altora.',
          'O conversație este citită doar de cele două părți. Dacă un mesaj este raportat, moderatorii îl văd împreună cu cele două dinainte și cele două de după.',
        ],
      },
      {
        heading: 'Cine lucrează pentru noi',
        paragraphs: [
          'Google (Firebase, pentru conturi și date, și Google Maps), Sentry (rapoarte de eroare) și furnizorii care ne livrează e-mailurile, SMS-urile și notificările. Când unul dintre ei prelucrează date în afara Spațiului Economic European, o face în baza unei decizii de adecvare sau a clauzelor contractuale standard.',
        ],
      },
      {
        heading: 'Cât timp le păstrăm',
        paragraphs: [
          'Datele contului: până îl ștergeți. O locuință și istoricul ei: până ștergeți locuința sau contul. Adresa exactă, telefonul și fotografiile unei cereri: 12 luni de la închiderea ei. O conversație: 12 luni de la ultimul mesaj sau până când una dintre părți își șterge contul. Notificările: 90 de zile. Evidența codurilor de autentificare: circa două zile.',
          'După ștergerea contului, recenziile rămân fără autor, dacă nu alegeți să le ștergeți și pe ele, iar cererile și ofertele vechi rămân fără numele și textele dvs. Păstrăm 12 luni conținutul raportat, cu deciziile luate. Tot 12 luni păstrăm, sub o amprentă criptografică a telefonului și a e-mailului: o eventuală suspendare, blocările contului și numărul de recenzii și de lucrări finalizate cu fiecare meșter, fără a le identifica.',
        ],
      },
      {
        heading: 'Drepturile dvs.',
        paragraphs: [
          'Din Cont vă puteți corecta și descărca datele și vă puteți șterge contul. Pentru restricționarea prelucrării, opoziție sau orice altă solicitare, scrieți la {{email}}; răspundem în cel mult o lună.',
          'Puteți depune o plângere la autoritatea pentru protecția datelor, ANSPDCP (dataprotection.ro).',
        ],
      },
    ],
  },
  credits: {
    title: 'Surse și licențe',
    about: 'Datele deschise și fonturile folosite în aplicație',
    summary:
      'Aplicația include resursele de mai jos. Noi am selectat, corectat și simplificat datele; autorii lor nu girează aplicația.',
    sections: [
      {
        heading: 'Localități',
        paragraphs: [
          'GeoNames (geonames.org) și SimpleMaps World Cities Database (simplemaps.com/data/world-cities), ambele sub licența CC BY 4.0 (creativecommons.org/licenses/by/4.0). Sărbătorile legale: proiectul date-holidays, sub licența CC BY-SA 4.0.',
        ],
      },
      {
        heading: 'Contururile județelor',
        paragraphs: ['Natural Earth (naturalearthdata.com), din domeniul public.'],
      },
      {
        heading: 'Granița României',
        paragraphs: [
          '© contribuitorii OpenStreetMap, prin geo-maps, sub licența Open Database License, ODbL (openstreetmap.org/copyright).',
        ],
      },
      {
        heading: 'Font și pictograme',
        paragraphs: [
          'Inter, © The Inter Project Authors, sub licența SIL Open Font License 1.1 (openfontlicense.org).',
          'Feather, © Cole Bemis, sub licența MIT (feathericons.com).',
        ],
      },
    ],
  },
};
