export const photos = {
  add: {
    several: { label: 'Add photos, {{number}} of {{total}}', caption: '{{number}} of {{total}}' },
    one: { label: 'Add a photo', caption: 'Add' },
    replacement: { label: 'Change the photo', caption: 'Change' },
  },
  camera: 'Take a photo',
  gallery: 'Choose from the gallery',
  denied: {
    camera: 'We have no access to the camera. Allow it in settings, or carry on without photos.',
    gallery: 'We have no access to the gallery. Allow it in settings, or carry on without photos.',
  },
  tile: {
    preparing: 'Photo {{number}}, being prepared',
    waiting: 'Photo {{number}}, waiting its turn',
    sending: 'Photo {{number}}, uploading',
    stored: 'Photo {{number}}, uploaded',
    saved: 'Photo {{number}}',
    failed: 'Photo {{number}} failed. Try again',
  },
  progress: 'Uploading… {{done}} of {{total}} done',
  failed_one: 'One photo was not uploaded',
  failed_other: '{{count}} photos were not uploaded',
  retry: 'Retry the upload',
  remove: {
    named: 'Remove photo {{number}}',
    title: 'Remove this photo?',
    message: 'Your phone’s gallery stays as it is.',
    confirm: 'Remove',
  },
  viewer: 'Photo viewer',
  position: 'Photo {{number}} of {{total}}',
  count: '{{number}} of {{total}}',
  previous: 'Previous photo',
  next: 'Next photo',
  notLoaded: 'This photo could not be loaded. The signal may be weak, or the photo is no longer available.',
};

export const photosRefusals = {
  no_room_for_photo: 'You can add at most {{max}} photos. Remove one to make room.',
  photo_unreadable: 'That file is not a photo we can open. Choose a JPEG or PNG image.',
  photo_too_large: 'That photo is over 5 MB even after resizing. Choose another.',
  photo_missing: 'One of the photos is no longer available. Remove it and add it again.',
  too_many_uploads: 'You have uploaded too many photos today. Carry on without them, or come back tomorrow.',
  camera_unavailable: 'The camera could not be used. Choose a photo from the gallery.',
};
