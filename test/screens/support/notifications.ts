type Request = { identifier: string; content: { title?: string; body?: string; data?: object } };
type Response = { notification: { request: Request } };

/** What the doubled expo-notifications holds, for a test to set and read. Permission starts out denied. */
export const notifications = {
  permission: 'denied' as 'granted' | 'askable' | 'denied',
  /** What the person's answer to the system's question leads to. */
  answer: 'granted' as 'granted' | 'askable' | 'denied',
  timesAsked: 0,
  shown: [] as Request[],
  /** What the system will show at its time, whether or not the app runs. */
  scheduled: [] as (Request & { trigger: { date: Date } })[],
  lastResponse: null as Response | null,
  listeners: new Set<(response: Response) => void>(),

  /** Before the app is rendered, this is the tap that starts it. */
  tap(request: Request) {
    const response = { notification: { request } };
    notifications.lastResponse = response;
    notifications.listeners.forEach((listener) => listener(response));
  },
};

const mockState = notifications;

beforeEach(() => {
  Object.assign(notifications, {
    permission: 'denied',
    answer: 'granted',
    timesAsked: 0,
    shown: [],
    lastResponse: null,
  });
});

jest.mock('expo-notifications', () => {
  let handler;
  return {
    AndroidImportance: {},
    SchedulableTriggerInputTypes: { DATE: 'date' },
    cancelAllScheduledNotificationsAsync: async () => void (mockState.scheduled = []),
    setNotificationChannelAsync: async () => null,
    setNotificationHandler: (given) => void (handler = given),
    getPermissionsAsync: async () => ({
      granted: mockState.permission === 'granted',
      canAskAgain: mockState.permission !== 'denied',
    }),
    requestPermissionsAsync: async () => {
      mockState.timesAsked += 1;
      if (mockState.permission === 'askable') mockState.permission = mockState.answer;
    },
    scheduleNotificationAsync: async (request) => {
      if (request.trigger?.type === 'date') mockState.scheduled.push(request);
      else if ((await handler?.handleNotification())?.shouldShowBanner) mockState.shown.push(request);
    },
    dismissNotificationAsync: async (identifier: string) => {
      mockState.shown = mockState.shown.filter((request) => request.identifier !== identifier);
    },
    dismissAllNotificationsAsync: async () => void (mockState.shown = []),
    getLastNotificationResponse: () => mockState.lastResponse,
    clearLastNotificationResponse: () => void (mockState.lastResponse = null),
    addNotificationResponseReceivedListener: (listener) => {
      mockState.listeners.add(listener);
      return { remove: () => mockState.listeners.delete(listener) };
    },
  };
});
