import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { coordinatesOf, openInMapApp } from '@/lib/device/mapApp';
import { showToast } from '@/lib/ui/toast';
import type { Point } from '@/types/place';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

/** The ways to take a point out of the app, to drive there. */
export function PointActions({ point }: { point: Point }): ReactElement {
  const { t } = useTranslation();
  const coordinates = coordinatesOf(point);
  const copy = async (): Promise<void> =>
    showToast(t((await setStringAsync(coordinates)) ? 'places.point.copied' : 'errors.unknown'));
  return (
    <>
      <Row spread wrap>
        <Text selectable variant="label" color="heading">
          {coordinates}
        </Text>
        <Button
          small
          variant="quiet"
          icon="copy"
          label={t('places.point.copy')}
          spokenLabel={t('places.point.copySpoken')}
          onPress={copy}
        />
      </Row>
      <Button
        variant="tinted"
        icon="navigation"
        label={t('places.point.open')}
        onPress={() => openInMapApp(point).catch(() => showToast(t('places.point.noApp')))}
      />
    </>
  );
}
