export const account = {
  tagline: 'Something broken at home?\nFind the nearest installer.',
  identifier: {
    title: 'Sign in',
    either: { label: 'Phone or e-mail', placeholder: '07xx xxx xxx' },
    provedPhone: { label: 'Mobile number', placeholder: '07xx xxx xxx' },
    email: { label: 'E-mail', placeholder: 'name@example.com' },
    hint: 'We will send you a {{digits}}-digit code. No password.',
    send: 'Send the code',
    haveCode: 'I already have a code',
  },
  code: {
    title: 'Enter the code',
    sentTo: { provedPhone: 'We sent an SMS to', email: 'We sent an e-mail to' },
    label: '{{digits}}-digit code',
    hint: {
      provedPhone: 'It is valid for {{minutes}} minutes.',
      email: 'It is valid for {{minutes}} minutes. Check your spam folder too.',
    },
    confirm: 'Confirm',
    resend: 'Send a new code',
    resendIn: 'New code in {{seconds}}\u00a0s',
    resent: 'We sent a new code.',
    accountsOnly:
      'Today we can text only numbers that already have an account. If {{identifier}} has one, the code is on its way. If not, use an e-mail address.',
    change: { provedPhone: 'Use another number', email: 'Use another e-mail' },
  },
  signUp: {
    title: 'Create your account',
    noAccount: 'There is no account for {{identifier}} yet',
    usedOther: {
      provedPhone:
        'Did you sign up with an e-mail before? Sign in with it, then add this number under Account.',
      email:
        'Did you sign up with a phone number before? Sign in with it, then add this address under Account.',
    },
    useOther: { provedPhone: 'Sign in with my e-mail', email: 'Sign in with my number' },
    role: 'How will you use the app?',
    roleHint: 'This cannot be changed later. The other role needs a new account.',
    acceptsTerms: 'I accept the terms and have read the privacy policy',
    submit: 'Create account',
  },
  roles: {
    household: { name: 'Household', hint: 'I need an installer for my home.' },
    installer: { name: 'Installer', hint: 'I offer services, on my own or as a company.' },
  },
  details: {
    title: 'Your details',
    edit: 'Edit your details',
    name: 'Full name',
    phone: 'Contact phone',
    nameHint: {
      household: 'Installers see only your first name and initial.',
      installer: 'The name that households see is set in your profile.',
    },
    phoneHint: {
      household: 'Only the installer you accept sees it.',
      installer: 'The number that households call is set in your profile.',
    },
    saved: 'Your details are saved.',
    moderator: 'Moderator',
  },
  methods: {
    title: 'You sign in with',
    add: { provedPhone: 'Add a mobile number', email: 'Add an e-mail' },
    why: 'A second way to sign in and to get alerts.',
    added: 'Added. You can now sign in with it too.',
  },
  change: {
    action: 'Change',
    actionFor: 'Change {{identifier}}',
    title: { provedPhone: 'Change your number', email: 'Change your e-mail' },
    effect: {
      provedPhone: 'The new number will sign you in, get your alerts and be your contact phone.',
      email: 'The new address will sign you in and get your alerts.',
    },
    alsoPublic: 'Show it on my public profile too',
    waiting: 'Changing to {{identifier}}',
    waitingDetail: 'It takes effect automatically on {{date}}, at about {{time}}.',
    vouchTitle: 'Confirm that it is you',
    vouchIntro: 'To change it now, enter a code sent to where you sign in today.',
    vouchWith: 'Code to {{identifier}}',
    wait: 'I have no access: wait {{days}} days',
    finishNow: 'Confirm now',
    cancel: 'Cancel the change',
    cancelled: 'The change is cancelled.',
    done: 'Done. You now sign in with {{identifier}}.',
    message: {
      heading: 'A change to how you sign in',
      added: {
        provedPhone: 'A phone number was added to your account, and can now sign in to it.',
        email: 'An e-mail address was added to your account, and can now sign in to it.',
      },
      warning: {
        provedPhone: 'Your account moves to another phone number within {{days}} days.',
        email: 'Your account moves to another e-mail address within {{days}} days.',
      },
      stop: 'Not you? Stop it',
      done: 'You now sign in with {{identifier}}.',
      failed: 'We could not move your account to {{identifier}}. You sign in as before.',
    },
    page: {
      stop: 'Stop it and sign out everywhere',
      ask: {
        title: 'Stop this change?',
        text: 'Someone who is signed in to your account asked to add or change a phone number or e-mail. If it was not you, stop it. Every device will be signed out, and any number or address added in the last 3 days removed.',
      },
      stopped: {
        title: 'The change is stopped',
        text: 'Every device is signed out. Sign in again in the app, and check “You sign in with” under Account.',
      },
      over: {
        title: 'No change is waiting',
        text: 'It has been stopped or made already. If you can no longer sign in, write to us at the address below.',
      },
    },
  },
  elsewhere: {
    action: 'Sign out everywhere else',
    detail: 'For a lost or borrowed phone',
    title: 'Sign out everywhere else?',
    message:
      'Your other devices lose access at once, and the links to jobs that we have already sent stop working. If your SIM was lost too, have it blocked or change your number here.',
    added: {
      title: 'Remove {{identifier}} too?',
      message: 'It was added to your account recently. Whoever has it can sign in again.',
      remove: 'Remove it',
      keep: 'It is mine',
    },
    cancelsChange: 'The change to {{identifier}} is cancelled too.',
    confirm: 'Sign them out',
    done: 'You are now signed in only here.',
  },
  language: { title: 'Language', ro: 'Română', en: 'English' },
  links: { blocked: 'Blocked', moderation: 'Moderation' },
  download: {
    action: 'Download my data',
    detail: 'An archive with your data and photos',
    busy: 'Preparing the file…',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Offline copies and unsent drafts will be removed from this device. Your account stays as it is.',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    warning: 'This cannot be undone.',
    household:
      'Your open and assigned requests will be cancelled. Your details, addresses, photos, favourites and alerts will be erased. Your reviews will stay, without your name.',
    installer:
      'Your applications will be withdrawn and your accepted jobs cancelled; we will tell those households. Your profile, photos, replies and alerts will be erased.',
    alsoReviews: 'Also delete my reviews',
    confirm: 'Delete for good',
    done: 'Your account has been deleted.',
  },
  deletionPage: {
    intro:
      'Delete your Vine Meșterul account and its data here, without the app. First we send a code to the phone number or e-mail that you sign in with.',
    household: 'If you are a household',
    installer: 'If you are an installer',
    noAccount: 'There is no account for {{identifier}}, so there was nothing to delete.',
    kept: 'For 12 months we keep only reported content, a suspension, blocks against the account, and how many reviews and jobs it had with each installer. You can create a new account at any time.',
    startAgain: 'Start again',
  },
  message: {
    sms: '{{code}} is your Vine Meșterul code. It is valid for {{minutes}} minutes. Never share it with anyone.',
    subject: '{{code}} is your Vine Meșterul code',
    heading: 'Your code',
    lifetime: 'It works once, for {{minutes}} minutes. Never share it: nobody from our team will ask for it.',
    notYou: 'If you did not ask for a code, you can ignore this message.',
  },
  problems: {
    identifier: 'Enter a mobile number or an e-mail address.',
    email: 'Enter a whole e-mail address, such as name@example.com.',
    mobile: 'Enter a 10-digit mobile number that starts with 07.',
    landline: 'A landline cannot receive the code. Use a mobile number or an e-mail address.',
    noSmsThere: 'We cannot send an SMS to this number. Use a Romanian mobile or an e-mail address.',
    emailOnly: 'Codes are sent only by e-mail. Enter your e-mail address.',
    code: 'Enter the {{digits}} digits of the code.',
    role: 'Choose Household or Installer.',
    name: 'Write your name in letters.',
    terms: 'Accept the terms to create an account.',
  },
};

export const accountRefusals = {
  code_wrong: 'That code is wrong. Check it and try again.',
  code_replaced: 'That is an older code. Use the newest one that we sent.',
  code_expired: 'The code has expired or was already used. Ask for a new one.',
  code_exhausted: 'Too many wrong tries for this code. Ask for a new one.',
  code_delayed: 'Too many wrong codes. Try again in {{count}} min.',
  too_many_codes: 'You have asked for too many codes in an hour. Try again in {{count}} min.',
  code_not_sent: 'We could not send the code. Try again in a moment.',
  code_not_sent_unanswered:
    'We cannot tell whether the code went out. If it arrives, choose “I already have a code”.',
  sms_paused: 'We cannot send codes by SMS right now. Use an e-mail address, or try again tomorrow.',
  too_many_codes_usable:
    'We cannot send another code for {{count}} min. The last one that we sent works until then.',
  identifier_taken:
    'This number or address belongs to another account. If that account is yours too, sign in to it and delete it first.',
  identifier_unchanged: 'You already sign in with this.',
  identifier_cannot_vouch: 'This number or address cannot confirm the change.',
  no_change_waiting: 'No change is waiting any more.',
  warning_not_sent:
    'We could not notify your current number or e-mail, so nothing has changed. Ask for a new code and try again later.',
  identifier_already_set: 'Your account already has another one for signing in.',
};
