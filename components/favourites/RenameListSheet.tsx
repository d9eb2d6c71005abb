import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIST_NAME_LENGTH, listNameSchema, listNamesOf, matchListName } from '@/domain/favourites/lists';
import { moveFavourites } from '@/hooks/favourites/useFavourites';
import { useForm } from '@/hooks/forms/useForm';
import type { KeptFavourite } from '@/types/favourite';
import { Button } from '../ui/Button';
import { TextField } from '../ui/forms/TextField';
import { Sheet } from '../ui/overlays/Sheet';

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
    <Sheet
      title={t('favourites.lists.rename')}
      hasUnsavedWork={form.isDirty}
      onClose={onClose}
      actions={
        <Button
          grow
          variant="accent"
          label={t('common.save')}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <TextField
        label={t('favourites.lists.name')}
        hint={otherNames.length > 0 ? t('favourites.lists.mergeHint') : undefined}
        limit={LIST_NAME_LENGTH.max}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...form.field('list')}
      />
    </Sheet>
  );
}
