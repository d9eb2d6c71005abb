import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ApplicationStatusPill } from './ApplicationStatusPill';
import { TimeAndEstimate } from './TimeAndEstimate';
import { ReportButton } from '../moderation/ReportButton';
import { Avatar } from '../photos/Avatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconLine } from '../ui/IconLine';
import { Column, Row } from '../ui/Layout';
import { LongText } from '../ui/LongText';
import { Notice } from '../ui/Notice';
import { Ornament } from '../ui/Ornament';
import { Pill } from '../ui/Pill';
import { RatingLine } from '../ui/RatingLine';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { isTimePassed } from '@/domain/lifecycle/state';
import { useCallInstaller } from '@/hooks/useCallInstaller';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useAcceptApplication } from '@/hooks/useRequestActions';
import type { Application } from '@/types/application';

/** An application as the household compares it: the same facts in the same places on every card. */
export function ApplicationCard({ offer }: { offer: Application }): ReactElement {
  const { id, installer, installerId, status } = offer;
  const { t } = useTranslation();
  const isDeleted = installer.name === '';
  const name = isDeleted ? t('requests.applications.deletedAccount') : installer.name;
  const format = useFormat();
  const navigation = useNavigation();
  const isLate = isTimePassed(offer, useNow());
  const accept = useAcceptApplication(offer);
  const { call, isCalling } = useCallInstaller(installerId, status === 'accepted' ? offer : undefined);

  return (
    <Card testID="application-card">
      <Row top>
        <Touchable
          accessibilityHint={t('requests.applications.opensProfile')}
          disabled={isDeleted}
          style={styles.installer}
          onPress={() => navigation.navigate('InstallerProfile', { installerId })}
        >
          <Row gap="md" top>
            <Ornament>
              <Avatar name={name} photoKey={installer.photoKey} size={44} />
            </Ornament>
            <Column gap="none" style={styles.words}>
              <Text variant="section">{name}</Text>
              <Row wrap>
                <RatingLine rating={installer} />
                <IconLine accent icon="map-pin" text={format.distance(installer.distanceKm)} />
              </Row>
            </Column>
          </Row>
        </Touchable>
        {!isDeleted && (
          <ReportButton target={{ kind: 'application', id }} author={{ id: installerId, name }} />
        )}
      </Row>
      {(status !== 'pending' || installer.authorisations.length > 0) && (
        <Row wrap gap="xs">
          {status !== 'pending' && <ApplicationStatusPill status={status} />}
          {installer.authorisations.map((kind) => (
            <Pill key={kind} label={t(`authorisations.${kind}.declared`)} />
          ))}
        </Row>
      )}
      <TimeAndEstimate
        application={offer}
        timeLabel={status === 'pending' && !isLate ? t('requests.applications.comes') : undefined}
      />
      {isLate && <Notice tone="warning" icon="clock" message={t('requests.applications.timePassed')} />}
      <LongText text={offer.message} />
      {!isDeleted && (status === 'pending' || status === 'accepted') && (
        <Row wrap>
          <Button
            grow
            variant={status === 'accepted' ? 'accent' : 'outline'}
            icon="phone"
            label={t('call.action')}
            spokenLabel={t('call.named', { name })}
            busy={isCalling}
            onPress={call}
          />
          {status === 'pending' && (
            <Button
              {...accept}
              grow
              variant="accent"
              label={t('requests.applications.accept')}
              spokenLabel={t('requests.applications.acceptNamed', { name })}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ installer: { flex: 1 }, words: { flex: 1, gap: 2 } });
