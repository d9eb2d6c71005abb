export const documents = {
  seen: '{{name}}: document seen',
  seenNote: 'A moderator saw a photo of the document. We did not check it with its issuer.',
  whichAnre:
    'ANRE issues separate authorisations for gas and for electrical work. Choose the one that you hold.',
  title: '{{name}}: document',
  intro:
    'Only moderators see the photo. Once one has looked, your profile says “document seen” until it expires, or you change your name or CUI. You may cover your CNP.',
  photo: 'Photo of the document',
  expiresOn: 'Valid until',
  send: 'Send the document',
  sent: 'Sent. We will tell you when a moderator has looked.',
  states: {
    none: 'Send a photo to show “document seen”',
    waiting: 'Waiting for a moderator',
    seen: 'Seen, valid until {{date}}',
    refused: 'Not accepted. Send another photo',
    expired: 'Expired. Send the new one',
  },
  problems: { photo: 'Add a photo of the document.', tooFar: 'That is too far ahead. Check the year.' },
};
