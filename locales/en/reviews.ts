export const reviews = {
  title: 'Reviews',
  mine: 'My reviews',
  none: 'No reviews yet',
  noneHint: 'A household can leave one after a job is completed through the app.',
  formerUser: 'Former user',
  stars_one: '{{count}} star',
  stars_other: '{{count}} stars',
  verdicts: { stars1: 'Very poor', stars2: 'Poor', stars3: 'Fair', stars4: 'Good', stars5: 'Excellent' },
  starsMissing: 'Choose from 1 to 5 stars.',
  contactsMasked: 'Phone numbers, e-mails and street addresses in this text will be hidden.',
  repeat: 'Repeat customer',
  invitation: {
    title: 'How did the job go?',
    titleAfterFailure: 'Tell others what happened',
    message: 'Your review of {{name}} helps other households choose.',
    action: 'Leave a review',
  },
  own: {
    title: 'Your review',
    edit: 'Edit review',
    editableUntil: 'You can edit it until {{date}}, {{time}}.',
    held: 'Your review is waiting for a moderator',
    heldWhy:
      'You have reviewed this installer twice in the last year, so this one appears once it has been checked.',
    hidden: 'A moderator has hidden this review',
  },
  form: {
    rating: 'Rating',
    tapAStar: 'Tap a star',
    text: 'Your experience (optional)',
    example: 'Timekeeping, price, quality',
    signedAs: 'Public, signed “{{name}}”',
    submit: 'Submit',
    published: 'Thank you for your review.',
    saved: 'Review saved.',
  },
  reply: {
    title: "Installer's reply",
    action: 'Reply',
    whyHidden: 'The reason is in your notifications.',
    outdated: 'The review was edited after this reply.',
    before: 'What it said when you began',
    now: 'What it says now',
    actionFor: 'Reply to {{name}}',
    text: 'Your reply',
    once: 'You can reply once. The reply is public and cannot be changed.',
    published: 'Your reply is published.',
    hidden: 'A moderator has hidden your reply',
  },
  whyReal: {
    title: 'Why reviews are real',
    job: {
      title: 'Only from customers',
      text: 'A review can come only from the household that chose this installer, once the job is over or if the installer did not come.',
    },
    once: {
      title: 'One for each job',
      text: 'Its author can change it for {{days}} days. The installer can reply once, and cannot change or remove it.',
    },
    repeat: {
      title: 'One customer cannot make a rating',
      text: 'Reviews from the same household are marked. From its third in a year, each waits for a moderator.',
    },
    unpaid: {
      title: 'Bad ones show too',
      text: 'Other reviews appear at once, newest first, and nobody can pay us to change them. The rating is the plain average of their stars.',
    },
    moderated: {
      title: 'Abuse is removed',
      text: 'We do not inspect the work itself. Anyone can report a review, and one that a moderator hides no longer counts.',
    },
  },
};

export const reviewsRefusals = {
  review_before_completion: 'You can leave a review once the job is completed.',
  already_reviewed: 'You have already reviewed this job.',
  review_locked: 'A review can be edited only in its first {{days}} days.',
  reviewed_installer_gone: 'This installer has deleted their account and can no longer be reviewed.',
  already_replied: 'You have already replied to this review.',
  reply_unavailable: 'You cannot reply to this review.',
  review_changed: 'The review has just been edited. Read it again before you reply.',
};
