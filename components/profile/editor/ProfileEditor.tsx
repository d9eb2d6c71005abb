import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/Screen';
import { SPACE } from '@/constants/theme';
import { useProfileForm } from '@/hooks/useProfileForm';
import { themedStyles } from '@/hooks/useTheme';
import type { InstallerProfile } from '@/types/installer';
import { AreaFields } from './AreaFields';
import { IdentityFields } from './IdentityFields';
import { ScheduleFields } from './ScheduleFields';
import { TimeAwayFields } from './TimeAwayFields';
import { TradeFields } from './TradeFields';

/** `inputs` are the names under which the section's problems are reported. */
const SECTIONS = [
  {
    title: 'profile.editor.who',
    Fields: IdentityFields,
    inputs: ['displayName', 'companyName', 'cui', 'phone'],
  },
  { title: 'profile.editor.what', Fields: TradeFields, inputs: ['categories', 'description'] },
  { title: 'profile.editor.where', Fields: AreaFields, inputs: ['placeId', 'radiusKm'] },
  { title: 'profile.schedule.title', Fields: ScheduleFields, inputs: ['schedule'] },
  { title: 'profile.inactivity.title', Fields: TimeAwayFields, inputs: ['inactiveFrom', 'inactiveUntil'] },
] as const;

/** With no profile yet, this is the first-run set-up. */
export function ProfileEditor({ profile }: { profile: InstallerProfile | null }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const form = useProfileForm(profile);
  const [attempts, setAttempts] = useState(0);
  const scroller = useRef<ScrollView>(null);
  const page = useRef<View>(null);
  const faultySection = useRef<View>(null);
  const firstFaulty = SECTIONS.find(({ inputs }) => inputs.some(form.errorOf));

  // The form is several screens long, so a refused save brings its first problem into view.
  useEffect(() => {
    if (form.isSubmitting || !page.current) return;
    faultySection.current?.measureLayout(page.current, (_, y) =>
      scroller.current?.scrollTo({ y, animated: false }),
    );
  }, [attempts, form.isSubmitting]);

  const save = (): void => {
    setAttempts(attempts + 1);
    form.submit();
  };

  return (
    <>
      <ScrollBody ref={scroller}>
        <View ref={page} collapsable={false} style={styles.page}>
          {!profile && (
            <Notice tone="info" title={t('profile.setUp.welcome')} message={t('profile.setUp.essentials')} />
          )}
          {SECTIONS.map((section) => (
            <View
              key={section.title}
              ref={section === firstFaulty ? faultySection : undefined}
              collapsable={false}
            >
              <Card>
                <SectionLabel title={t(section.title)} />
                <section.Fields form={form} />
              </Card>
            </View>
          ))}
        </View>
      </ScrollBody>
      <View style={styles.footer}>
        <Button
          variant="accent"
          label={t(profile ? 'common.save' : 'profile.setUp.publish')}
          busy={form.isSubmitting}
          onPress={save}
        />
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { gap: SPACE.md },
  footer: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
