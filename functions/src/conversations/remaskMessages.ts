import { showContactsInMessages } from '../lifecycle/contactsInMessages';
import { changeEach } from '../platform/changeEach';
import { table } from '../platform/collections';
import { scheduled } from '../platform/schedule';

/** Sharing also ends with no event, when its time runs out. */
export const remaskMessages = scheduled('remaskMessages', 'every 15 minutes', (now) =>
  changeEach(table('maskedMessages').where('shownUntil', '<=', now), (work, { shownUntil }, ref) =>
    showContactsInMessages(work, ref.id, shownUntil),
  ),
);
