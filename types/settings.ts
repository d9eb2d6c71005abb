export type Environment = Record<string, string | undefined>;

/** Who runs the service, as the legal pages and e-mails name them. */
export type Operator = { name: string; address: string; registration: string; email: string };
