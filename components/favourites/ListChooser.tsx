import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { LIST_NAME_LENGTH, listNameSchema, matchListName } from '@/domain/favourites/lists';
import { moveFavourites } from '@/hooks/favourites/useFavourites';
import { useAction } from '@/hooks/forms/useAction';
import { useForm } from '@/hooks/forms/useForm';
import type { KeptFavourite } from '@/types/favourite';
import { ChoiceCard } from '../ui/forms/ChoiceCard';
import { TextField } from '../ui/forms/TextField';
import { Sheet } from '../ui/overlays/Sheet';

type ListChooserProps = { favourite: KeptFavourite; listNames: string[]; onClose(): void };

export function ListChooser({ favourite, listNames, onClose }: ListChooserProps): ReactElement {
  const { t } = useTranslation();
  const moveTo = (list: string | null): Promise<void> => moveFavourites([favourite], list);
  const choose = useAction((list: string | null) => moveTo(list).then(onClose));
  const form = useForm({
    initialValues: { list: '' },
    schema: listNameSchema,
    onSubmit: ({ list }) => moveTo(matchListName(list, listNames)).then(onClose),
  });
  const create = (
    <Button
      grow
      variant="accent"
      label={t('favourites.lists.create')}
      busy={form.isSubmitting || choose.isRunning}
      onPress={form.submit}
    />
  );
  return (
    <Sheet
      title={t('favourites.lists.title')}
      hasUnsavedWork={form.isDirty}
      actions={create}
      onClose={onClose}
    >
      {listNames.length > 0 && (
        <Column gap="sm" role="radiogroup">
          {[...listNames, null].map((list) => (
            <ChoiceCard
              key={list ?? ''}
              icon={list ? 'folder' : 'heart'}
              label={list ?? t('favourites.lists.none')}
              selected={list === favourite.list}
              onPress={() => choose.run(list)}
            />
          ))}
        </Column>
      )}
      <TextField
        label={t('favourites.lists.newList')}
        placeholder={t('favourites.lists.example')}
        hint={t('favourites.lists.hint')}
        limit={LIST_NAME_LENGTH.max}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...form.field('list')}
      />
    </Sheet>
  );
}
