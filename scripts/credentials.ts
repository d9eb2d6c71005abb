import { applicationDefault } from 'firebase-admin/app';

/** The Admin SDK does not use `firebase login`, and would otherwise fail only at its first read. */
export async function requireAdminCredentials(): Promise<void> {
  try {
    await applicationDefault().getAccessToken();
  } catch (error) {
    throw new Error(`This needs an administrator's Application Default Credentials. Run
  gcloud auth application-default login
or name a credentials file in GOOGLE_APPLICATION_CREDENTIALS.
(${error instanceof Error ? error.message : String(error)})`);
  }
}
