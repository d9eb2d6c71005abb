import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ApplicationStatusPill } from '@/components/applications/ApplicationStatusPill';
import { TimeAndEstimate } from '@/components/applications/TimeAndEstimate';
import { ReportButton } from '@/components/moderation/ReportButton';
import { Avatar } from '@/components/photos/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Column, Row } from '@/components/ui/Layout';
import { LongText } from '@/components/ui/LongText';
import { Notice } from '@/components/ui/Notice';
import { Ornament } from '@/components/ui/Ornament';
import { Pill } from '@/components/ui/Pill';
import { RatingLine } from '@/components/ui/RatingLine';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { isTimePassed } from '@/domain/status';
import { useCallInstaller } from '@/hooks/useCallInstaller';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useAcceptOffer } from '@/hooks/useRequestActions';
import type { Application } from '@/types/application';

/** An application as the household compares it: the same facts in the same places on every card. */
export function OfferCard({ offer }: { offer: Application }): ReactElement {
  const { id, installer, installerId, status } = offer;
  const { t } = useTranslation();
  const isDeleted = installer.name === '';
  const name = isDeleted ? t('requests.offers.deletedAccount') : installer.name;
  const format = useFormat();
  const navigation = useNavigation();
  const isLate = isTimePassed(offer, useNow());
  const accept = useAcceptOffer(offer);
  const { call, isCalling } = useCallInstaller(installerId, status === 'accepted' ? offer : undefined);

  return (
    <Card testID="offer-card">
      <Row top>
        <Touchable
          accessibilityHint={t('requests.offers.opensProfile')}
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
        timeLabel={status === 'pending' && !isLate ? t('requests.offers.comes') : undefined}
      />
      {isLate && <Notice tone="warning" icon="clock" message={t('requests.offers.timePassed')} />}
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
              label={t('requests.offers.accept')}
              spokenLabel={t('requests.offers.acceptNamed', { name })}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ installer: { flex: 1 }, words: { flex: 1, gap: 2 } });
