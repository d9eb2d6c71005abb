export const legal = {
  contact: {
    title: 'Contact',
    write: 'Write to us',
  },
  help: {
    title: 'Help',
    link: 'Help and legal',
    summary: 'A question, a complaint or trouble signing in? Write to {{email}}, in Romanian or English.',
    sections: [
      {
        heading: 'What does it cost?',
        paragraphs: [
          'The app is free for households and installers. You agree the price of the work with the installer and pay them directly.',
        ],
      },
      {
        heading: 'My code has not arrived',
        paragraphs: [
          'Check the number or address, and your spam folder. You can ask for five codes an hour, and only the newest works.',
        ],
      },
      {
        heading: 'Who sees my address and phone number?',
        paragraphs: [
          'Only the installer you accept. The others see your town or village and a point rounded to about 1 km.',
        ],
      },
      {
        heading: 'Are installers checked?',
        paragraphs: [
          'Each installer declares their authorisations. “Document seen” means that a moderator saw a photo of one; we do not check with its issuer. Ask to see the papers, above all for work on gas, boilers and wiring. A review can come only from a household that chose that installer in the app.',
        ],
      },
      {
        heading: 'I have lost my phone, or have a new number',
        paragraphs: [
          'Sign in on any device and choose “Sign out everywhere else” in Account. You can change your number or e-mail there too: at once with a code to one that you still have, or otherwise after 3 days.',
        ],
      },
      {
        heading: 'How do I change my role?',
        paragraphs: [
          'A role cannot be changed. Create another account with a different number or e-mail, or delete this one and sign up again.',
        ],
      },
      {
        heading: 'I am an installer and will be away',
        paragraphs: [
          'Choose “Go inactive” in your profile and pick the dates. You are left out of searches on those days, and reappear automatically afterwards.',
        ],
      },
      {
        heading: 'Someone is behaving badly',
        paragraphs: [
          'Report their profile, review, request or application, and a moderator will look at it. You can also block them; they are not told.',
        ],
      },
    ],
  },
  terms: {
    title: 'Terms',
    about: 'The rules for using the app',
    summary:
      'We put households and installers in touch. The work, its price and its warranty are agreed between them.',
    sections: [
      {
        heading: 'Who we are',
        paragraphs: [
          'Vine Meșterul is run by {{name}}, {{address}}, registered as {{registration}}. Users and authorities can reach us at {{email}}.',
        ],
      },
      {
        heading: 'The service',
        paragraphs: [
          'The app is free. We do not employ the installers, take no payment or commission, and are not a party to your agreement. An estimate in an application is not binding.',
          'This is not an emergency service, and we cannot promise that an installer will answer. In an emergency, call 112.',
        ],
      },
      {
        heading: 'Your account',
        paragraphs: [
          'You must be at least 18 and give true details. The role that you choose cannot be changed. Keep your codes to yourself. You can delete your account at any time.',
        ],
      },
      {
        heading: 'Installers',
        paragraphs: [
          'You are responsible for holding the authorisations that your work needs, and for your taxes, warranties and duties to consumers. We show what you declare, and say so when a moderator has seen a photo of the document.',
          'Results are ordered by distance or, on request, by rating. Nobody can pay for a higher position.',
        ],
      },
      {
        heading: 'What you post',
        paragraphs: [
          'Do not post advertising, anyone else’s personal data or photos, or anything illegal, false, threatening or insulting. A review must describe your own experience of that job, and may not be bought.',
          'What you post stays yours. You allow us to store it and show it in the app so that the service can work.',
        ],
      },
      {
        heading: 'Moderation',
        paragraphs: [
          'Any user can report content. A person, never a program, decides whether to hide it or suspend the account, and we give the reason. A household’s third review of one installer in 12 months, and each after it, is held automatically until a moderator has looked. To contest a decision, write to {{email}}.',
        ],
      },
      {
        heading: 'Liability and disputes',
        paragraphs: [
          'As far as the law allows, we are not liable for the work, for what users post or for interruptions. Nothing here limits your rights as a consumer.',
          'Romanian law applies. You may turn to the National Authority for Consumer Protection (anpc.ro) or to the courts. We will announce any change to these terms at least 15 days ahead.',
        ],
      },
    ],
  },
  privacy: {
    title: 'Privacy',
    fullTitle: 'Privacy policy',
    about: 'What we keep, who sees it, and your rights',
    summary:
      'A household’s address and phone number go only to the installer whom it accepts. We sell no data and show no advertising.',
    sections: [
      {
        heading: 'Who is responsible',
        paragraphs: [
          'The controller of your data is {{name}}, {{address}}, registered as {{registration}}. Write to {{email}} about anything on this page.',
        ],
      },
      {
        heading: 'What we use, and why',
        paragraphs: [
          'To provide the service that you asked for (GDPR article 6(1)(b)): your name, role, phone number, e-mail, language and preferences; your profile, requests, addresses, photos, applications, messages, any amount that you say you paid, reviews and favourites; any photo of an authorisation (seen only by moderators); your alerts, when they were sent, and the tokens of the devices that receive them; for an installer, which requests you have opened, of which a household sees only a count.',
          'If you save a home, we keep its address, appliances, due dates, past jobs and their photos, and the name and number of whoever opens the door; please tell that person. For an installer we keep their own appointments, their technicians’ names and, for 12 months, figures about their jobs; the profile shows their usual response time and the share of their latest visits kept. Whom you called is noted only on your phone.',
          'For our legitimate interest in a safe, working service (article 6(1)(f)): reports, blocks and moderators’ decisions; counts of attempts for each account and IP address; technical logs; and crash reports, from which personal data is removed.',
          'With your permission, the device’s position orders the search results. We store a position only when you put it in a request or a profile. Location data is removed from photos.',
        ],
      },
      {
        heading: 'Who sees it',
        paragraphs: [
          'All signed-in users see an installer’s profile, including its phone number and map pin, and its reviews with each author’s first name and initial. If the installer turns on their public page, anyone, search engines included, sees the profile without its pin, and the newest reviews with only their authors’ initials.',
          'Installers see a request’s text and photos, the household’s first name and initial, and a point rounded to about 1 km. Only the accepted installer sees the exact address and phone number, until the visit is called off or the request closes automatically, or for 30 days after it is completed. Moderators never see them. Phone numbers, e-mails and addresses in a request’s text or a household’s name are hidden from all but that installer. A closed request is shown only to those who applied to it.',
          'Only you see your homes and their history. A request shows the appliance that you choose for it, and the accepted installer sees who opens the door. A request for one installer only is shown to no other.',
          'Only its two sides read a conversation. If a message is reported, moderators see it and the two before and after it.',
        ],
      },
      {
        heading: 'Who works for us',
        paragraphs: [
          'Google (Firebase, for accounts and data, and Google Maps), Sentry (crash reports), and the providers that deliver our e-mail, SMS and notifications. Where one of them handles data outside the European Economic Area, it does so under an adequacy decision or standard contractual clauses.',
        ],
      },
      {
        heading: 'How long we keep it',
        paragraphs: [
          'Account data: until you delete the account. A home and its history: until you delete it or the account. A request’s exact address, phone number and photos: 12 months after it closes. A conversation: 12 months after its last message, or until either side deletes their account. Alerts: 90 days. Records of sign-in codes: about two days.',
          'After deletion, reviews stay without their author, unless you choose to delete them too, and past requests and applications stay without your name or text. Reported content and the decisions on it are kept for 12 months. So are, under a keyed hash of the phone number and e-mail: a suspension, the blocks against the account, and how many reviews and completed jobs it had with each installer, naming none of them.',
        ],
      },
      {
        heading: 'Your rights',
        paragraphs: [
          'In Account you can correct your details, download your data and delete your account. To restrict or object to a use of your data, or for any other request, write to {{email}}; we answer within a month.',
          'You may complain to the Romanian data protection authority, ANSPDCP (dataprotection.ro).',
        ],
      },
    ],
  },
  credits: {
    title: 'Data credits',
    about: 'The open data and fonts that the app is built on',
    summary:
      'The app includes the work below. We selected, corrected and simplified the data; its authors do not endorse the app.',
    sections: [
      {
        heading: 'Localities',
        paragraphs: [
          'GeoNames (geonames.org) and the SimpleMaps World Cities Database (simplemaps.com/data/world-cities), both under CC BY 4.0 (creativecommons.org/licenses/by/4.0). Legal holidays: the date-holidays project, under CC BY-SA 4.0.',
        ],
      },
      {
        heading: 'County outlines',
        paragraphs: ['Natural Earth (naturalearthdata.com), in the public domain.'],
      },
      {
        heading: 'Romania’s border',
        paragraphs: [
          '© OpenStreetMap contributors, by way of geo-maps, under the Open Database License, ODbL (openstreetmap.org/copyright).',
        ],
      },
      {
        heading: 'Fonts and icons',
        paragraphs: [
          'Inter, © The Inter Project Authors, under the SIL Open Font License 1.1 (openfontlicense.org).',
          'Feather, © Cole Bemis, under the MIT License (feathericons.com).',
        ],
      },
    ],
  },
};
