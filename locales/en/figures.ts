export const figures = {
  title: 'My figures',
  periods: { month: 'This month', quarter: '3 months', year: '12 months' },
  since: 'Since {{date}}. Applications to jobs that you found in the list count too.',
  counts: { told: 'Job alerts', applied: 'Applied to', won: 'Won', completed: 'Completed' },
  outcomes: {
    title: 'What became of your applications',
    none: 'No applications in this period. After your first, you will see here what you won and why you lost the rest.',
    won: 'Won',
    waiting: 'Still waiting for an answer',
    other_chosen: 'The household chose another installer',
    request_cancelled: 'The request was cancelled',
    request_expired: 'The household chose nobody',
    withdrawn: 'Withdrawn',
    other: 'Another reason',
  },
  seeJobs: 'See jobs',
  record: {
    title: 'What households see on your profile',
    answerLater: 'Your response time shows after {{least}} applications to jobs that you were alerted to',
    keptLater: 'Your share of visits kept shows after {{least}} visits',
    rules:
      'The time runs from the alert to your application. A visit is not kept if you did not come, or called it off once its time was agreed. The latest {{latest}} count, with at most {{repeats}} applications and {{repeats}} visits for one household.',
  },
  wait: {
    minutes: '{{count}} min',
    hours_one: '{{count}} hour',
    hours_other: '{{count}} hours',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
  },
  market: {
    title: 'The market',
    hint: 'Unanswered requests, new installers, charts',
    parts: {
      unanswered: 'No application',
      unreached: 'Reached nobody',
      weeks: 'By week',
      balance: 'By county',
      newcomers: 'New installers',
    },
    empty: {
      unanswered: 'No request is waiting for an application',
      unreached: 'No open request has gone unheard',
      weeks: 'No requests in the last weeks',
      balance: 'No requests or installers here yet',
      newcomers: 'No installer has joined yet',
    },
    waiting: {
      urgent: 'Urgent',
      posted: 'Posted {{age}}',
      ends: 'Expires: {{moment}}',
      reach: 'Installers told: {{told}} · Opened it: {{looked}}',
      asked: 'For one installer only',
      declined: 'Declined by the installer asked',
      nobodyElse: 'Only the household can send it to other installers.',
      toPhone: 'Installers to phone',
      outOfReach: 'Must widen their radius of {{radius}}',
      nobody: 'No installer to phone within {{radius}}.',
    },
    newcomer: {
      joined: 'Joined {{age}}',
      open: 'See the profile',
      noProfile: 'No profile yet',
      hidden: 'Hidden profile',
    },
    balance: {
      county: 'County',
      everywhere: 'The whole country',
      explanation:
        'The requests of the last {{days}} days, and the installers based in the county. The list begins where installers are scarcest.',
      posted: 'Requests',
      answered: 'Requests answered',
      installers: 'Installers',
      noInstaller: 'No installer',
    },
    weeks: {
      explanation:
        'Requests are grouped by the week in which they were posted, from Monday. Recent ones are still under way.',
      spoken: 'Week of {{date}}: {{value}}',
      nothing: 'no data',
      posted: {
        title: 'Requests posted',
        hint: 'With those cancelled since, and without those agreed directly.',
      },
      answered: { title: 'Requests answered', hint: 'They had at least one application.' },
      wait: {
        title: 'Time to the first application',
        hint: 'The median wait of the requests that were answered.',
      },
      completed: { title: 'Requests completed', hint: 'The household or the installer confirmed the work.' },
    },
  },
};

export const figuresRefusals = {};
