/** The demo's accounts. Each gets a random code in the mailbox, like anyone else. */
export const LOGINS = {
  household: 'maria@vinemesterul.example',
  installer: 'ioan@vinemesterul.example',
  company: 'termo@vinemesterul.example',
  moderator: 'ana@vinemesterul.example',
};
