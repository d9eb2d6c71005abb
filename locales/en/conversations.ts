export const conversations = {
  open: 'Message',
  openNamed: 'Message: {{name}}',
  ask: 'Ask a question',
  unread_one: '{{count}} new message',
  unread_other: '{{count}} new messages',
  questions: 'Questions from installers',
  earlier: 'Conversations from other postings',
  sides: { household: 'Household', installer: 'Installer' },
  none: 'No messages yet',
  begin: {
    household: 'Ask about the price or the time, or send a photo.',
    installer: 'Ask what you need to know to name a price.',
  },
  private: 'Your address and number stay hidden until you accept.',
  write: 'Write a message',
  send: 'Send',
  photos: 'Add photos',
  empty: 'Write something or add a photo.',
  edit: 'Change the message',
  earlierMessages: 'Earlier messages',
  stages: { sending: 'Sending…', sent: 'Sent', read: 'Read', failed: 'Not sent' },
  interrupted: 'The app closed before this was confirmed.',
  removed: 'A moderator removed this message.',
  photosGone: 'Photos no longer available',
  around: { before: 'Just before', after: 'Just after' },
  phrases: {
    household: {
      before: { yes: 'Yes', no: 'No', cost: 'How much would it cost?', when: 'When can you come?' },
      visit: { yes: 'All right', home: 'I am at home', call: 'Please call me', thanks: 'Thank you!' },
    },
    installer: {
      before: {
        photo: 'Can you send a photo?',
        model: 'Which make and model?',
        floor: 'Which floor is it on?',
      },
      visit: {
        yes: 'All right',
        here: 'I am at the door',
        late: 'I am 15 minutes late',
        call: 'I will call you shortly',
      },
    },
  },
};

export const conversationsRefusals = {
  conversation_closed: 'This conversation is closed. You can still read it.',
  conversation_full: 'This conversation has reached its limit of messages. Please call instead.',
  conversation_not_begun: 'You can write once this installer has asked a question or applied.',
  conversation_awaits_answer:
    'You have sent three messages. You can write again once the household answers, or after you apply.',
};
