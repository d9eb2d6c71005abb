import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasCurrentRating } from '@/domain/lifecycle/view';
import { useFormat } from '@/hooks/ui/useFormat';
import { useNow } from '@/hooks/ui/useNow';
import type { Application } from '@/types/application';
import { ReportButton } from '../moderation/ReportButton';
import { Avatar } from '../photos/Avatar';
import { IconLine } from '../ui/IconLine';
import { Column, Row } from '../ui/Layout';
import { Ornament } from '../ui/Ornament';
import { RatingLine } from '../ui/RatingLine';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type ApplicantRowProps = { application: Application; detail?: string };

/** Who applied, as a way to their profile, with the flag that reports or blocks them. */
export function ApplicantRow({ application, detail }: ApplicantRowProps): ReactElement {
  const { id, installer, installerId } = application;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isRated = hasCurrentRating(application, useNow());
  const isDeleted = installer.name === '';
  const name = isDeleted ? t('requests.applications.deletedAccount') : installer.name;
  return (
    <Row top>
      <Touchable
        accessibilityHint={t('requests.applications.opensProfile')}
        disabled={isDeleted}
        style={styles.installer}
        onPress={() => navigation.navigate('InstallerProfile', { installerId })}
      >
        <Row gap="md">
          <Ornament>
            <Avatar name={name} photoKey={installer.photoKey} size={44} />
          </Ornament>
          <Column gap="none" style={styles.words}>
            <Text variant="section">{name}</Text>
            {detail !== undefined ? (
              <Text variant="meta">{detail}</Text>
            ) : (
              isRated && (
                <Row wrap>
                  <RatingLine rating={installer} />
                  <IconLine accent icon="map-pin" text={format.roughDistance(installer.distanceKm)} />
                </Row>
              )
            )}
          </Column>
        </Row>
      </Touchable>
      {!isDeleted && <ReportButton target={{ kind: 'application', id }} author={{ id: installerId, name }} />}
    </Row>
  );
}

const styles = StyleSheet.create({ installer: { flex: 1 }, words: { flex: 1, gap: 2 } });
