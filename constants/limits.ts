export const RADII_KM = [5, 10, 25, 50, 100] as const;
export const DEFAULT_RADIUS_KM = 10;
export const WORK_RADIUS_KM = { min: 5, max: 100 };
export const MATCHED_INSTALLERS = 20;
export const TOP_RATED_MIN_REVIEWS = 3;
export const MAX_PHOTOS = 6;

export const TEXT_LENGTH = {
  name: { min: 2, max: 60 },
  companyName: { min: 2, max: 80 },
  profileDescription: { min: 0, max: 1500 },
  requestTitle: { min: 5, max: 80 },
  requestDescription: { min: 20, max: 1000 },
  requestNote: { min: 0, max: 300 },
  homeLabel: { min: 1, max: 40 },
  applianceName: { min: 0, max: 40 },
  address: { min: 0, max: 200 },
  applicationMessage: { min: 0, max: 500 },
  review: { min: 0, max: 1000 },
};

export const PAGE_SIZE = 20;
/** The rules refuse a list query that asks for more. */
export const MAX_LIST_SIZE = 200;

/** What any server call may carry. */
export const CALL_INPUT = { maxCharacters: 16_000, maxValues: 300, maxDepth: 4 };

/** How long the app waits for the server before it offers a retry. */
export const TIMEOUT_MS = 20_000;

/** How long the server waits for mail, SMS or push. */
export const GATEWAY_TIMEOUT_MS = 8000;
