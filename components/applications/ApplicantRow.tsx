import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Application } from '@/types/application';
import { ReportButton } from '../moderation/ReportButton';
import { Avatar } from '../photos/Avatar';
import { Column, Row } from '../ui/Layout';
import { Ornament } from '../ui/Ornament';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type ApplicantRowProps = { application: Application; detail: string };

/** Who applied, as a way to their profile, with the flag that reports or blocks them. */
export function ApplicantRow({ application, detail }: ApplicantRowProps): ReactElement {
  const { id, installer, installerId } = application;
  const { t } = useTranslation();
  const navigation = useNavigation();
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
            <Text variant="section" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="meta">{detail}</Text>
          </Column>
        </Row>
      </Touchable>
      {!isDeleted && <ReportButton target={{ kind: 'application', id }} author={{ id: installerId, name }} />}
    </Row>
  );
}

const styles = StyleSheet.create({ installer: { flex: 1 }, words: { flex: 1, gap: 2 } });
