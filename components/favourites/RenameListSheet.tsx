import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIST_NAME_LENGTH, listNameSchema, listNamesOf, matchListName } from '@/domain/favourites/lists';
import { moveFavourites } from '@/hooks/favourites/useFavourites';
import { useForm } from '@/hooks/forms/useForm';
import type { KeptFavourite } from '@/types/favourite';
import { TextField } from '../ui/forms/TextField';
import { FormSheet } from '../ui/overlays/FormSheet';

type RenameListSheetProps = { name: string; favourites: KeptFavourite[]; onClose(): void };

export function RenameListSheet({ name, favourites, onClose }: RenameListSheetProps): ReactElement {
  const { t } = useTranslation();
  const otherNames = listNamesOf(favourites).filter((other) => other !== name);
  const members = favourites.filter(({ list }) => list === name);
  const form = useForm({
    initialValues: { list: name },
    schema: listNameSchema,
    onSubmit: ({ list }) => moveFavourites(members, matchListName(list, otherNames)).then(onClose),
  });
  return (
    <FormSheet
      title={t('favourites.lists.rename')}
      form={form}
      onClose={onClose}
      submitLabel={t('common.save')}
    >
      <TextField
        label={t('favourites.lists.name')}
        hint={otherNames.length > 0 ? t('favourites.lists.mergeHint') : undefined}
        limit={LIST_NAME_LENGTH.max}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...form.field('list')}
      />
    </FormSheet>
  );
}
