import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InstallerCard } from '@/components/installers/InstallerCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { isInactiveOn } from '@/domain/profiles/availability';
import { useNow } from '@/hooks/ui/useNow';
import type { FavouriteInstaller } from '@/types/favourite';
import { wallClock } from '@/utils/romanianTime';
import { HeartButton } from './HeartButton';

type FavouriteCardProps = { favourite: FavouriteInstaller; isBlocked: boolean; onChooseList(): void };

export function FavouriteCard({ favourite, isBlocked, onChooseList }: FavouriteCardProps): ReactElement {
  const { installerId, installer, former } = favourite;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = wallClock(useNow()).day;
  const heart = <HeartButton installerId={installerId} />;

  // The row stays, since a hidden profile can be restored and a block lifted.
  if (!installer || isBlocked) {
    return (
      <Card testID="absent-favourite">
        <Row gap="md">
          <Column grow gap="xs">
            <Text variant="label">
              {installer ? t('profile.blocked.title', { name: installer.name }) : t('profile.gone.title')}
            </Text>
            {former && (
              <Text variant="metaBold" color="accent">
                {[
                  ...former.categories.map((category) => t(`categories.${category}.short`)),
                  former.city,
                ].join(' · ')}
              </Text>
            )}
            <Text variant="meta">{t(installer ? 'profile.blocked.message' : 'profile.gone.message')}</Text>
          </Column>
          {heart}
        </Row>
      </Card>
    );
  }

  const { name } = installer;
  return (
    <InstallerCard installer={installer}>
      {!isInactiveOn(installer, today) && (
        <Button
          small
          variant="tinted"
          icon="repeat"
          label={t('homes.again.favourite')}
          spokenLabel={t('homes.again.favouriteNamed', { name })}
          onPress={() => navigation.navigate('NewRequest', { installerId, only: true })}
        />
      )}
      <Row>
        <Row grow wrap>
          <Button
            grow
            small
            variant="quiet"
            icon="user"
            label={t('favourites.profile')}
            spokenLabel={t('favourites.profileOf', { name })}
            onPress={() => navigation.navigate('InstallerProfile', { installerId })}
          />
          <Button
            grow
            small
            variant="quiet"
            icon="folder"
            label={t('favourites.lists.choose')}
            spokenLabel={t('favourites.lists.chooseFor', { name })}
            onPress={onChooseList}
          />
        </Row>
        {heart}
      </Row>
    </InstallerCard>
  );
}
