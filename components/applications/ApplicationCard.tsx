import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CARD_PADDING, SPACE } from '@/constants/theme';
import { conditionWords } from '@/domain/applications/priceWords';
import { timeProblemOf } from '@/domain/lifecycle/applicationRules';
import { hasCurrentRating, may, numberToCall } from '@/domain/lifecycle/view';
import { useEstimateText } from '@/hooks/applications/useEstimateText';
import { useAcceptApplication } from '@/hooks/requests/useRequestActions';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import { themedStyles } from '@/hooks/ui/useTheme';
import { useLanguage } from '@/lib/accounts/language';
import { dial } from '@/lib/device/dialler';
import type { Application } from '@/types/application';
import type { ServiceRequest } from '@/types/request';
import { MessageButton, UnreadPill } from '../conversations/MessageButton';
import { ReportButton } from '../moderation/ReportButton';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconLine } from '../ui/IconLine';
import { Column, Row } from '../ui/Layout';
import { LongText } from '../ui/LongText';
import { Pill } from '../ui/Pill';
import { RatingLine } from '../ui/RatingLine';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ApplicationStatusPill } from './ApplicationStatusPill';

type Offer = { request: ServiceRequest; application: Application };

/** An application as the household compares it: the same facts in the same places on each. With no `onOpen`, it is open. */
export function ApplicationCard({ onOpen, ...job }: Offer & { onOpen: (() => void) | null }): ReactElement {
  const { application } = job;
  const { installer, installerId, requestId } = application;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const format = useFormat();
  const language = useLanguage();
  const estimateText = useEstimateText();
  const now = useNow();
  const canAccept = may('accept', job, 'household', now);
  const problem = canAccept && timeProblemOf(application, now);

  return (
    <Column gap="sm" testID="application-card" style={styles.row}>
      <Touchable
        accessibilityHint={t(onOpen ? 'requests.applications.opens' : 'requests.applications.opensProfile')}
        disabled={!onOpen && installer.name === ''}
        onPress={onOpen ?? ((): void => navigation.navigate('InstallerProfile', { installerId }))}
      >
        <Column gap="xs">
          <Row spread wrap gap="xs">
            <Row gap="none" style={styles.name}>
              <Text variant="section">{installer.name || t('requests.applications.deletedAccount')}</Text>
              {!onOpen && <Icon name="chevron-right" size={16} color="muted" />}
            </Row>
            <Text variant="section">{estimateText(application.estimate)}</Text>
          </Row>
          <Row spread wrap gap="xs">
            {hasCurrentRating(application, now) && (
              <Row wrap gap="xs">
                <RatingLine brief rating={installer} />
                <Text variant="meta">· {format.roughDistance(installer.distanceKm)}</Text>
              </Row>
            )}
            <Text variant="meta">{format.moment(application.proposedAt)}</Text>
          </Row>
          <Row wrap gap="xs">
            {!canAccept && <ApplicationStatusPill application={application} />}
            {problem && <Pill tone="warning" label={t(`jobs.application.timeProblems.${problem}`)} />}
            {conditionWords(application.conditions, language).map((pill) => (
              <Pill key={pill.label} {...pill} />
            ))}
            <UnreadPill requestId={requestId} installerId={installerId} />
          </Row>
        </Column>
      </Touchable>
      {!onOpen && <Particulars {...job} />}
    </Column>
  );
}

function Particulars(job: Offer): ReactElement | null {
  const { application } = job;
  const {
    id,
    requestId,
    installerId,
    installer: { name, authorisations },
  } = application;
  const { t } = useTranslation();
  const now = useNow();
  const accept = useAcceptApplication(application);
  const canAccept = may('accept', job, 'household', now);
  const problem = canAccept && timeProblemOf(application, now);
  const phone = numberToCall(application, now);
  if (name === '') return null;

  return (
    <>
      {problem && <IconLine icon="clock" text={t(`requests.applications.timeProblems.${problem}`)} />}
      <LongText text={application.message} />
      {authorisations.length > 0 && (
        <Text variant="meta">
          {authorisations.map((kind) => t(`authorisations.${kind}.declared`)).join(' · ')}
        </Text>
      )}
      <Row wrap>
        {phone !== null && (
          <Button
            iconOnly
            variant="tinted"
            icon="phone"
            label={t('call.named', { name })}
            onPress={() => dial(phone)}
          />
        )}
        <MessageButton
          iconOnly
          spokenLabel={t('conversations.openNamed', { name })}
          requestId={requestId}
          installerId={installerId}
        />
        {canAccept && (
          <Button
            {...accept}
            grow
            label={t('requests.applications.accept')}
            spokenLabel={t('requests.applications.acceptNamed', { name })}
          />
        )}
        <ReportButton target={{ kind: 'application', id }} author={{ id: installerId, name }} />
      </Row>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  name: { flexShrink: 1 },
}));
