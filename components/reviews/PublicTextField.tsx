import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '../ui/forms/TextField';
import { TEXT_LENGTH } from '@/constants/limits';
import { holdsContacts } from '@/domain/input/masking';

/** The text of a review or a reply. It says beforehand what the server will mask. */
export function PublicTextField(props: ComponentProps<typeof TextField>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField multiline limit={TEXT_LENGTH.review.max} {...props} />
      {holdsContacts(props.value) && <Notice tone="info" announced message={t('reviews.contactsMasked')} />}
    </>
  );
}
