// Metro runs a module only when it is first used. These must not wait for that.

// They read back what the phone has kept, which takes a moment.
import '@/lib/accounts/pendingSignIn';
import '@/lib/server/clock';
import '@/lib/server/release';
import '@/lib/accounts/language';
// The last of them, as the first screen waits for it.
import '@/lib/accounts/session';

// At sign-out they clear up, also after an earlier run of the app.
import '@/lib/alerts/device';
import '@/lib/alerts/reminders';
import '@/lib/conversations/unsentMessages';
import '@/lib/device/saveFile';
import '@/lib/directory/ownDirectory';
import '@/lib/photos/uploads';
import '@/lib/requests/ownOutbox';
import '@/lib/ui/firstScreen';
import '@/lib/ui/overlays';
