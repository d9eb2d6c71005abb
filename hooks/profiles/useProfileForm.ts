import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { firstValues, inputOf, valuesOf, type ProfileValues } from '@/domain/profiles/formValues';
import { profileSchema } from '@/domain/profiles/schema';
import { finishUploads, releaseLocalCopies } from '@/lib/photos/uploads';
import { showToast } from '@/lib/ui/toast';
import type { InstallerProfile } from '@/types/installer';
import type { DraftPhoto } from '@/types/photo';
import { wallClock } from '@/utils/romanianTime';
import { useAccount } from '../accounts/useAccount';
import { useForm, type Form } from '../forms/useForm';
import { useStoredValues } from '../forms/useStoredValues';
import { useUnsavedGuard } from '../forms/useUnsavedGuard';
import { useNow } from '../ui/useNow';
import { saveProfile } from './useSaveProfile';

export type ProfileForm = Form<ProfileValues>;

function photosOf({ portrait, workPhotos }: ProfileValues): DraftPhoto[] {
  return [...portrait, ...workPhotos];
}

/** The editor's form. It leaves the screen once saved, and asks before leaving otherwise. */
export function useProfileForm(profile: InstallerProfile | null): ProfileForm {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  const today = wallClock(useNow()).day;
  const [isSaved, setIsSaved] = useState(false);
  const storedValues = profile ? valuesOf(profile, today) : firstValues(account);

  const form: ProfileForm = useForm({
    initialValues: storedValues,
    schema: profileSchema,
    toInput: inputOf,
    onSubmit: async (input) => {
      await finishUploads(photosOf(form.values));
      await saveProfile(input);
      showToast(t(profile ? 'profile.editor.saved' : 'profile.setUp.published'));
      setIsSaved(true);
    },
  });
  useUnsavedGuard({ isDirty: form.isDirty, isSaved, leave: navigation.goBack });
  useStoredValues(form, storedValues, ['inactiveFrom', 'inactiveUntil']);

  const releasePhotos = useEffectEvent(() => releaseLocalCopies(photosOf(form.values)));
  useEffect(() => () => void releasePhotos(), []);

  return form;
}
