import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Agreement } from './request';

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
  NewRequest:
    | {
        installerId?: string;
        /** Asks that installer alone, as `agreed` does. `sought` is the trade to start from. */
        only?: boolean;
        agreed?: Agreement;
        sought?: string;
        /** An open request to edit. */
        editId?: string;
        /** The edit sends it to everyone nearby. */
        widen?: boolean;
        /** A closed one to post again. */
        copyId?: string;
        /** An unsent one to go on with. */
        draftId?: string;
        /** A past job whose installer is hired again. */
        againId?: string;
        /** A past job whose warranty is claimed. */
        warrantyId?: string;
      }
    | undefined;
  BookCheck: { checkId: string };
  Homes: undefined;
  Home: { homeId: string };
  /** A new home starts from `requestId`'s address, or with `fromLast` from the one that the phone remembers. */
  HomeEditor: { homeId?: string; requestId?: string; fromLast?: boolean } | undefined;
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
