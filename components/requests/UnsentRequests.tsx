import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutbox } from '@/hooks/requests/useOutbox';
import { Notice } from '../ui/Notice';

/** The drafts that are being sent, or wait to be. Each leads back to its form. */
export function UnsentRequests(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drafts = [], sendingIds } = useOutbox();
  return (
    <>
      {drafts
        .filter(({ draft }) => draft.title !== '')
        .map(({ call, draft: { id, title } }) => (
          <Notice
            key={id}
            tone={sendingIds.includes(id) ? 'info' : 'warning'}
            icon={sendingIds.includes(id) ? 'upload-cloud' : 'edit-2'}
            title={t(sendingIds.includes(id) ? 'outbox.sending' : `outbox.unsent.${call}`)}
            message={title}
            onPress={() =>
              navigation.navigate('NewRequest', call === 'editRequest' ? { editId: id } : { draftId: id })
            }
          />
        ))}
    </>
  );
}
