export const safety = {
  title: 'În caz de pericol',
  link: { short: 'Gaz, fum', title: 'Miroase a gaz sau a fum?', message: 'Aflați ce aveți de făcut.' },
  first: 'Întâi ieșiți, apoi sunați.',
  call: 'Sună la 112',
  followDispatcher:
    'Apelul la 112 este gratuit. Spuneți ce s-a întâmplat și unde sunteți, apoi urmați indicațiile dispecerului.',
  hazards: {
    gas: {
      title: 'Miros de gaz',
      signs: 'Miroase a ouă stricate sau se aude un șuierat lângă o țeavă, un aparat ori o butelie.',
      steps: [
        'Nu aprindeți nicio flacără și nu fumați. Nu atingeți întrerupătoare, prize sau sonerii și nu folosiți telefonul înăuntru.',
        'Deschideți larg ferestrele și închideți robinetul de gaz, dacă o puteți face imediat.',
        'Ieșiți cu toții din clădire, pe scări. Anunțați vecinii bătând la ușă.',
        'De afară, sunați la 112, apoi la distribuitorul de gaze. Numărul lui e pe internet și pe factura de gaz.',
        'Rămâneți afară până când echipele de intervenție vă permit să intrați. Nu redeschideți singuri gazul.',
      ],
    },
    monoxide: {
      title: 'Monoxid de carbon',
      signs:
        'Nu are miros. Semnele sunt alarma detectorului sau durerile de cap, amețeala, greața și somnolența care apar când merge soba ori centrala.',
      steps: [
        'Ieșiți imediat cu toții la aer curat.',
        'În drum spre ieșire, deschideți ușile și ferestrele și opriți aparatul, fără să zăboviți.',
        'Sunați la 112 și spuneți că bănuiți monoxid de carbon, chiar dacă afară vă simțiți mai bine.',
        'Nu intrați înapoi fără acordul pompierilor. Nu folosiți aparatul până nu este verificat de o firmă autorizată.',
      ],
    },
    fire: {
      title: 'Scântei sau fum',
      signs: 'O priză, un aparat sau tabloul electric scoate scântei, fum ori miros de ars.',
      steps: [
        'Nu turnați apă și nu atingeți aparatul, firele sau o persoană aflată sub tensiune.',
        'Opriți curentul de la siguranța generală, doar dacă ajungeți la ea fără pericol.',
        'Dacă este fum sau foc, ieșiți aplecați și închideți ușile în urmă. Nu luați liftul.',
        'De afară, sunați la 112. Nu vă întoarceți după lucruri.',
      ],
    },
    flood: {
      title: 'Inundație',
      signs: 'S-a spart o țeavă sau curge apă din tavan, din perete ori dintr-un aparat.',
      steps: [
        'Nu călcați în apa care a ajuns la prize, cabluri sau aparate.',
        'Opriți curentul de la tablou, doar dacă tabloul, mâinile și locul în care stați sunt uscate.',
        'Închideți robinetul principal de apă, de obicei aflat lângă apometru. Anunțați vecinii și administratorul.',
        'Ieșiți și sunați la 112 dacă apa crește sau a ajuns la instalația electrică ori dacă se lasă tavanul.',
      ],
    },
  },
};
