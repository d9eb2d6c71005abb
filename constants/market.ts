export const MARKET_PARTS = ['unanswered', 'unreached', 'weeks', 'balance', 'newcomers'] as const;

/** How many weeks the charts show, this one included. */
export const MARKET_WEEKS = 8;

/** Demand is the requests of so many days, today included. */
export const DEMAND_DAYS = 30;

/** A day's totals are spread over so many documents, so that posting never queues for one. It may only be raised. */
export const DAY_SHARDS = 4;

export const MARKET_PAGE_SIZE = 10;
