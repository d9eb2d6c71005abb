import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { MenuRow } from '../ui/MenuRow';
import { Text } from '../ui/Text';
import { profileChecklist, type ProfileStep } from '@/domain/profiles/checklist';
import { arePhotosAvailable } from '@/lib/photos/sources';
import type { InstallerProfile } from '@/types/installer';
import { Meter } from './Meter';

const ICONS: Record<ProfileStep, IconName> = {
  photo: 'camera',
  description: 'align-left',
  schedule: 'clock',
  workPhotos: 'image',
  cui: 'hash',
};

export function ProfileChecklist({ profile }: { profile: InstallerProfile }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const steps = profileChecklist(profile, { withPhotos: arePhotosAvailable });
  const missing = steps.filter(({ isDone }) => !isDone);
  if (missing.length === 0) return null;

  const [done, total] = [steps.length - missing.length, steps.length];
  return (
    <Card title={t('profile.checklist.title')} gap="sm" testID="profile-checklist">
      <Row>
        <Meter value={done} total={total} color="accent" />
        <Text variant="meta">{t('profile.checklist.progress', { done, total })}</Text>
      </Row>
      {missing.map(({ step }) => (
        <MenuRow
          key={step}
          icon={ICONS[step]}
          label={t(`profile.checklist.${step}.label`)}
          detail={t(`profile.checklist.${step}.why`)}
          onPress={() => navigation.navigate('ProfileEditor')}
        />
      ))}
    </Card>
  );
}
