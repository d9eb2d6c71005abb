import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/ui/useFormat';
import { useTheme } from '@/hooks/ui/useTheme';
import type { ModerationNotice } from '@/types/moderation';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { ACTION_LOOKS } from './actionLooks';

type NoticeHeadingProps = Pick<ModerationNotice, 'action' | 'createdAt'> & { title: string; effect: string };

export function NoticeHeading({ action, title, effect, createdAt }: NoticeHeadingProps): ReactElement {
  const format = useFormat();
  const { tones } = useTheme();
  const { icon, tone } = ACTION_LOOKS[action];
  return (
    <Column centred gap="sm" style={styles.heading}>
      <View style={[styles.disc, { backgroundColor: tones[tone].fill }]}>
        <Icon name={icon} size={32} tone={tone} />
      </View>
      <Text variant="detailTitle" heading={1} centred>
        {title}
      </Text>
      <Text centred>{effect}</Text>
      <Text variant="meta">{format.moment(createdAt)}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACE.sm },
  disc: { padding: SPACE.lg, borderRadius: RADIUS.round },
});
