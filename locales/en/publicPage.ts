export const publicPage = {
  rating: 'Rating',
  services: 'Services',
  request: 'Request this installer in the app',
  open: 'See the profile in the app',
  noApp: 'No app yet?',
  allReviews: 'See all reviews in the app',
  replyInApp: 'The installer’s reply is in the app.',
  gone: {
    title: 'This page is not available',
    message: 'Check the link, or find an installer near you in the Vine Meșterul app.',
  },
  sheet: {
    code: 'QR code that opens the installer’s page',
    scan: 'Scan with your phone’s camera for services, hours and reviews.',
    howToPrint: 'Choose “Print” in your browser’s menu. On a phone, it is under “Share”.',
  },
  booking: {
    title: 'Agreed a visit with your installer?',
    explanation:
      'Enter it in the app, and they will confirm it. We remind you of the visit, and afterwards you can leave a review.',
    needsApp: 'If you do not have the app yet, install it for free, then open this link again.',
    action: 'Continue in the app',
  },
  card: {
    title: 'Invite your customers',
    switch: 'Public page',
    whenOff:
      'A web page with your profile, number and reviews, without your map pin. Anyone can see it, search engines included.',
    whenOn: 'Anyone can see it, with no account.',
    whenHidden: 'Nobody can see it while your profile is hidden.',
    turnedOn: 'Your page is public.',
    turnedOff: 'Your page is no longer public.',
    share: 'Share',
    view: 'See the page',
    print: 'QR code to print',
    printHint: 'For your van, a window or a noticeboard',
    booking: 'Send a customer a booking link',
    bookingHint: 'For a visit that you have already agreed',
    linkCopied: 'We could not open a browser, so the link has been copied.',
  },
  recommend: 'Recommend',
  messages: {
    own: '{{name}}: services, hours and reviews. {{link}}',
    recommendation: 'I recommend this installer: {{name}}. {{link}}',
    booking: '{{name}}: enter the visit that we agreed here, and I will confirm it. {{link}}',
  },
};
