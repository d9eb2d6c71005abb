/** Each screen's path, after `vinemesterul://` or the browser preview's address. */
export const SCREEN_PATHS = {
  Welcome: 'welcome',
  Tabs: {
    screens: {
      Find: 'find',
      Requests: 'requests',
      Favourites: 'favourites',
      Jobs: 'jobs',
      MyApplications: 'applications',
      Profile: 'profile',
      Account: 'account',
    },
  },
  InstallerProfile: 'installers/:installerId',
  ProfileEditor: 'profile/edit',
  MyReviews: 'profile/reviews',
  NewRequest: 'new-request',
  RequestDetail: 'requests/:requestId',
  JobDetail: 'jobs/:requestId',
  Inbox: 'inbox',
  Blocked: 'blocked',
  Moderation: 'moderation',
  Conversation: 'conversations/:conversationId',
  ModerationNotice: 'notices/:noticeId',
  Safety: 'safety',
  Help: 'help',
  Legal: 'legal/:page',
};
