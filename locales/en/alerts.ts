export const alerts = {
  title: 'Notifications',
  bell: {
    unread_one: 'Notifications: 1 unread',
    unread_other: 'Notifications: {{count}} unread',
    many: 'Notifications: more than {{max}} unread',
  },
  inbox: {
    unread: 'Unread',
    markAllRead: 'Mark all as read',
    reviewGone: 'This review is no longer available.',
    empty: 'No notifications yet',
    emptyFor: {
      household: 'We will tell you here when an installer answers a request.',
      installer: 'We will tell you here when a job comes up in your area.',
    },
  },
  types: {
    new_request: { title: 'New request', advice: 'See the job and apply.' },
    new_application: { title: 'You have a new application', advice: 'See who can come, and when.' },
    application_accepted: {
      title: 'Your application was accepted',
      advice: 'See the address and call the customer.',
    },
    application_rejected: {
      title: 'Your application was not accepted',
      advice: 'You no longer need to keep the time you proposed.',
    },
    request_cancelled: { title: 'Request cancelled', advice: 'The job is no longer going ahead.' },
    review_received: { title: 'You have a new review', advice: 'You can read it and reply in public.' },
    request_expired: { title: 'Request expired', advice: 'Its window passed with no installer chosen.' },
    completion_reminder: {
      title: 'Tell us how the job went',
      advice: 'If it is done, mark the request completed and leave a review.',
    },
    installer_cannot_come: {
      title: 'The installer can no longer come',
      advice: 'Post the request again to get other applications.',
    },
    moderation_notice: { title: 'Moderation decision', advice: 'See the reason, and whom you can write to.' },
  },
  sms: '{{app}}: {{news}}. Details in the app.',
  settings: {
    push: 'Push alerts',
    email: 'E-mail alerts',
    sms: 'SMS alerts',
    quietHours: 'Quiet hours',
    quietHint: 'We will not disturb you between {{from}} and {{until}}.',
    inboxAlways: 'You can always find every alert under the bell.',
    needsEmail: 'Add an e-mail address to your account to get these.',
    needsPhone: 'Confirm a mobile number for your account to get these.',
    unavailable: 'Not available in this version of the app.',
  },
  permission: {
    askable: 'Allow notifications to hear as soon as there is news.',
    allow: 'Allow notifications',
    denied: 'Notifications are off in this device’s settings. You will find them under the bell.',
  },
  mail: {
    open: 'Open in the app',
    openHint: 'The button works on the phone that has the {{app}} app.',
    unsubscribe: 'Stop e-mail alerts',
    confirmTitle: 'Stop e-mail alerts?',
    confirmMessage: 'You will still find every alert in the app. Sign-in codes will arrive as before.',
    stoppedTitle: 'E-mail alerts are off',
    stoppedMessage: 'You can turn them on again in the app, under Account.',
    brokenTitle: 'This link is not valid',
    brokenMessage: 'Part of it may be missing. Your alerts and their settings are in the app.',
    failedTitle: 'This could not be saved',
  },
};

export const alertsRefusals = {};
