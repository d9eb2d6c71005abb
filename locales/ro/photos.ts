export const photos = {
  add: {
    several: { label: 'Adaugă fotografii, {{number}} din {{total}}', caption: '{{number}} din {{total}}' },
    one: { label: 'Adaugă o fotografie', caption: 'Adaugă' },
    replacement: { label: 'Schimbă fotografia', caption: 'Schimbă' },
  },
  camera: 'Fă o fotografie',
  gallery: 'Alege din galerie',
  denied: {
    camera: 'Nu avem acces la cameră. Permiteți accesul din setări sau continuați fără fotografii.',
    gallery: 'Nu avem acces la galerie. Permiteți accesul din setări sau continuați fără fotografii.',
  },
  tile: {
    preparing: 'Fotografia {{number}}, se pregătește',
    waiting: 'Fotografia {{number}}, își așteaptă rândul',
    sending: 'Fotografia {{number}}, se trimite',
    stored: 'Fotografia {{number}}, trimisă',
    saved: 'Fotografia {{number}}',
    failed: 'Fotografia {{number}} nu s-a trimis. Încearcă din nou',
  },
  progress: 'Se trimit fotografiile… {{done}} din {{total}} gata',
  failed_one: '{{count}} fotografie nu s-a trimis',
  failed_few: '{{count}} fotografii nu s-au trimis',
  failed_other: '{{count}} de fotografii nu s-au trimis',
  retry: 'Trimite din nou',
  remove: {
    named: 'Elimină fotografia {{number}}',
    title: 'Eliminați fotografia?',
    message: 'Galeria telefonului rămâne neschimbată.',
    confirm: 'Elimină',
  },
  viewer: 'Fotografii pe tot ecranul',
  position: 'Fotografia {{number}} din {{total}}',
  count: '{{number}} din {{total}}',
  previous: 'Fotografia anterioară',
  next: 'Fotografia următoare',
  notLoaded: 'Nu am putut încărca fotografia. Fie semnalul este slab, fie ea nu mai este disponibilă.',
};

export const photosRefusals = {
  no_room_for_photo: 'Puteți adăuga cel mult {{max}} fotografii. Eliminați una ca să faceți loc.',
  photo_unreadable: 'Fișierul nu este o fotografie pe care o putem deschide. Alegeți o imagine JPEG sau PNG.',
  photo_too_large: 'Fotografia are peste 5 MB chiar și după micșorare. Alegeți alta.',
  photo_missing: 'Una dintre fotografii nu mai este disponibilă. Eliminați-o și adăugați-o din nou.',
  too_many_uploads: 'Ați trimis prea multe fotografii astăzi. Continuați fără ele sau reveniți mâine.',
  camera_unavailable: 'Nu am putut folosi camera. Alegeți o fotografie din galerie.',
};
