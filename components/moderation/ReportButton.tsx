import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/hooks/accounts/useAccount';
import type { Person, ReportTarget } from '@/types/moderation';
import { ReportSheet } from './ReportSheet';

type ReportButtonProps = {
  target: ReportTarget;
  /** Whose content it is. When given, the sheet offers to block them too. */
  author?: Person;
};

export function ReportButton({ target, author }: ReportButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const account = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  if (author?.id === account.id) return null;
  return (
    <>
      <Touchable
        aria-label={t(`moderation.report.open.${target.kind}`)}
        onPress={() => setIsOpen(true)}
        style={styles.flag}
      >
        <Icon name="flag" color="muted" />
      </Touchable>
      {isOpen && <ReportSheet target={target} author={author} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ flag: { alignItems: 'center' } });
