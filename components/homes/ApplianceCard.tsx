import { useNavigation } from '@react-navigation/native';
import { compact, sortBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CHECKS, type ApplianceKind } from '@/constants/homes';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/theme';
import { bookingOf, checksOf, isDue, type HomeCheck } from '@/domain/homes/checks';
import { applianceDetails } from '@/domain/homes/words';
import { useBlockedIds } from '@/hooks/moderation/useBlocks';
import { useRequestsUnderWay } from '@/hooks/requests/useOwnRequests';
import { useRecord } from '@/hooks/storage/useList';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import { themedStyles } from '@/hooks/ui/useTheme';
import type { Appliance, Home } from '@/types/home';
import { wallClock } from '@/utils/romanianTime';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Ornament } from '../ui/Ornament';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ApplianceSheet } from './ApplianceSheet';
import { CheckSheet } from './CheckSheet';
import { DuePill } from './DuePill';

const ICONS: Record<ApplianceKind, IconName> = {
  gasBoiler: 'thermometer',
  gasInstallation: 'git-commit',
  airConditioner: 'wind',
  waterHeater: 'droplet',
  woodBoiler: 'thermometer',
  heatPump: 'refresh-cw',
  solar: 'sun',
  pump: 'droplet',
  fuseBoard: 'zap',
};

export function ApplianceCard({ home, appliance }: { home: Home; appliance: Appliance }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isEditing, setIsEditing] = useState(false);
  const details = applianceDetails(appliance);

  return (
    <Card gap="sm" testID="appliance">
      <Touchable style={styles.head} onPress={() => setIsEditing(true)}>
        <Row gap="md">
          <Ornament>
            <View style={styles.badge}>
              <Icon name={ICONS[appliance.kind]} color="accent" />
            </View>
          </Ornament>
          <Column grow gap="none">
            <Text variant="section">{t(`homes.kinds.${appliance.kind}`)}</Text>
            {details !== '' && <Text variant="meta">{details}</Text>}
          </Column>
          <Icon name="chevron-right" color="muted" />
        </Row>
      </Touchable>
      {checksOf(home, [appliance]).map((check) => (
        <CheckRow key={check.id} check={check} />
      ))}
      {isEditing && (
        <ApplianceSheet homeId={home.id} appliance={appliance} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
}

function CheckRow({ check }: { check: HomeCheck }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const today = wallClock(useNow()).day;
  const [isDating, setIsDating] = useState(false);
  const facts = [
    t('homes.every', { count: CHECKS[check.check].years }),
    check.doneOn && t('homes.lastDone', { month: format.month(check.doneOn) }),
  ];

  return (
    <Column gap="xs" testID="check" style={styles.check}>
      <Touchable style={styles.head} onPress={() => setIsDating(true)}>
        <Row wrap spread gap="xs">
          <Column gap="none" style={styles.words}>
            <Text variant="label" color="heading">
              {t(`homes.checks.${check.check}.name`)}
            </Text>
            <Text variant="meta">{compact(facts).join(' · ')}</Text>
          </Column>
          <View>
            {check.dueOn ? (
              <DuePill dueOn={check.dueOn} />
            ) : (
              <Text variant="label" color="accent">
                {t('homes.addDate')}
              </Text>
            )}
          </View>
        </Row>
      </Touchable>
      {isDue(check, today) && <BookButton check={check} />}
      {isDating && <CheckSheet check={check} onClose={() => setIsDating(false)} />}
    </Column>
  );
}

function BookButton({ check }: { check: HomeCheck }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const booking = bookingOf(check, useRequestsUnderWay().data ?? []);
  const isBlocked = useBlockedIds().has(check.installerId ?? '');
  const name = useRecord('installers', isBlocked ? null : check.installerId).data?.row?.name;

  const [soonest] = sortBy(
    checksOf(check.home).filter(({ dueOn }) => dueOn),
    ['dueOn'],
  );

  if (booking)
    return (
      <Button
        variant="tinted"
        label={t('homes.seeBooking')}
        onPress={() => navigate('RequestDetail', { requestId: booking.id })}
      />
    );
  return (
    <Button
      variant={soonest?.id === check.id ? 'accent' : 'tinted'}
      label={name ? t('homes.again.named', { name }) : t('homes.askAround')}
      onPress={() => navigate('BookCheck', { checkId: check.id })}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  head: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  badge: { padding: SPACE.md, borderRadius: RADIUS.button, backgroundColor: colors.accentTint },
  check: { paddingTop: SPACE.sm, borderTopWidth: 1, borderTopColor: colors.border },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
}));
