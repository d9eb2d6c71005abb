import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/lists/LoadState';
import { ScrollBody } from '@/components/ui/frame/Screen';
import { forgetSavedLists } from '@/lib/storage/savedLists';
import { settings } from '@/lib/settings';

export function CrashedScreen({ onRestart }: { onRestart(): void }): ReactElement {
  const { t } = useTranslation();
  const restart = async (): Promise<void> => {
    // A saved row may be what failed to draw, and would fail again.
    await forgetSavedLists();
    onRestart();
  };
  return (
    <SafeAreaView style={styles.page}>
      <ScrollBody>
        <EmptyState
          heading={1}
          icon="alert-triangle"
          title={t('crash.title')}
          message={t('crash.message', { email: settings.operator.email })}
          action={<Button icon="refresh-cw" label={t('crash.restart')} onPress={restart} />}
        />
      </ScrollBody>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
