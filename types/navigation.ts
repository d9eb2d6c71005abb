import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Find: undefined;
  Requests: undefined;
  Favourites: undefined;
  Jobs: undefined;
  MyApplications: undefined;
  Profile: undefined;
  Account: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  InstallerProfile: { installerId: string };
  ProfileEditor: undefined;
  MyReviews: undefined;
  Figures: undefined;
  /** `editId` edits an open request; `copyId` starts from a closed one; `draftId` goes on with an unsent one. */
  NewRequest: { installerId?: string; editId?: string; copyId?: string; draftId?: string } | undefined;
  RequestDetail: { requestId: string };
  JobDetail: { requestId: string };
  Inbox: undefined;
  Blocked: undefined;
  Moderation: undefined;
  Market: undefined;
  Conversation: { conversationId: string };
  ModerationNotice: { noticeId: string };
  Safety: undefined;
  Help: undefined;
  Legal: { page: 'terms' | 'privacy' | 'credits' };
};

export type ScreenProps<Route extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Route>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how React Navigation takes route types
    interface RootParamList extends StackRoutes {}
  }
}
