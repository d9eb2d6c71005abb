import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACE } from '@/constants/theme';
import type { Job } from '@/domain/lifecycle/state';
import { may } from '@/domain/lifecycle/view';
import { useAccount } from '@/hooks/accounts/useAccount';
import { usePriceLine } from '@/hooks/applications/useEstimateText';
import { useAcceptApplication } from '@/hooks/requests/useRequestActions';
import { useFormat } from '@/hooks/ui/useFormat';
import { useIsCramped } from '@/hooks/ui/useIsCramped';
import { useNow } from '@/hooks/ui/useNow';
import { themedStyles } from '@/hooks/ui/useTheme';
import type { Application } from '@/types/application';
import { ApplySheet } from '../applications/ApplySheet';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** The bar does not scroll, so it must leave the messages their room. A tap on it opens the whole. */
const BRIEF = { numberOfLines: 2, maxFontSizeMultiplier: 1.3 };

/** Stays above the messages: the job, its terms, and the one step that moves it on. */
export function TermsBar({ job }: { job: Job }): ReactElement {
  const { request, application } = job;
  const { t } = useTranslation();
  const { role } = useAccount();
  const styles = useStyles();
  const navigation = useNavigation();
  const format = useFormat();
  const priceLine = usePriceLine();
  const now = useNow();
  const isCramped = useIsCramped();
  const [isApplying, setIsApplying] = useState(false);
  const time = application && (application.visit ? application.visit.at : application.proposedAt);
  const when = application ? time && format.moment(time) : format.window(request);
  const openJob = (): void =>
    navigation.navigate(
      role === 'household' ? 'RequestDetail' : 'JobDetail',
      { requestId: request.id },
      { pop: true },
    );

  return (
    <Row wrap gap="xs" testID="terms" style={styles.bar}>
      <Touchable style={[styles.words, isCramped && styles.ownLine]} onPress={openJob}>
        <Text variant="label" color="heading" {...BRIEF}>
          {application ? priceLine(application) : request.title}
        </Text>
        <Text variant="meta" {...BRIEF} numberOfLines={1}>
          {[when, application && request.title].filter(Boolean).join(' · ')}
        </Text>
      </Touchable>
      {application && may('accept', job, role, now) && <AcceptButton application={application} />}
      {may(application ? 'revise' : 'apply', job, role, now) && (
        <Button
          small
          variant={application ? 'tinted' : 'accent'}
          label={t(application ? 'common.edit' : 'jobs.apply.action')}
          onPress={() => setIsApplying(true)}
        />
      )}
      {isApplying && (
        <ApplySheet
          requestId={request.id}
          window={request}
          editing={application ?? undefined}
          onClose={() => setIsApplying(false)}
        />
      )}
    </Row>
  );
}

function AcceptButton({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      small
      variant="accent"
      label={t('requests.applications.accept')}
      {...useAcceptApplication(application)}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
  ownLine: { minWidth: '100%' },
}));
