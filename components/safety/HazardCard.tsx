import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACE } from '@/constants/theme';
import { useIsCramped } from '@/hooks/ui/useIsCramped';
import { themedStyles } from '@/hooks/ui/useTheme';

const ICONS = { gas: 'wind', monoxide: 'alert-octagon', fire: 'zap', flood: 'droplet' } as const;

export function HazardCard({ hazard }: { hazard: keyof typeof ICONS }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, signs, steps } = t(`safety.hazards.${hazard}`, { returnObjects: true });
  // With very large text, the first step must still be whole on the first screen.
  const isCramped = useIsCramped();
  const signsText = <Text variant="meta">{signs}</Text>;
  return (
    <Card gap="sm" testID={`hazard-${hazard}`}>
      <Row>
        <View style={styles.badge}>
          <Icon name={ICONS[hazard]} tone="danger" />
        </View>
        <Text variant="cardTitle" heading={2}>
          {title}
        </Text>
      </Row>
      {!isCramped && signsText}
      <Column role="list" gap="sm">
        {steps.map((step, index) => (
          <Row key={step} role="listitem" accessible top>
            <View style={styles.number}>
              <Text variant="pill" color="onQuiet" centred>
                {index + 1}
              </Text>
            </View>
            <Text variant={index === 0 ? 'label' : 'body'}>{step}</Text>
          </Row>
        ))}
      </Column>
      {isCramped && signsText}
    </Card>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  badge: { padding: SPACE.xs, borderRadius: RADIUS.button, backgroundColor: tones.danger.fill },
  number: { minWidth: 22, padding: 3, borderRadius: RADIUS.round, backgroundColor: colors.quiet },
}));
