import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, TYPE } from '@/constants/theme';
import { useAnnounced } from '@/hooks/ui/useAnnounced';
import { useFontScale } from '@/hooks/ui/useFontScale';
import { useSubmits } from '@/hooks/forms/useForm';
import { themedStyles } from '@/hooks/ui/useTheme';
import { Column, Row } from '../Layout';
import { Revealed } from './Revealed';
import { Text } from '../Text';

export type FieldProps = { label: string; required?: boolean; hint?: string; error?: string };

/** With less room than this for a hint or error, the counter moves under it. */
const NOTE_WIDTH = 120;

function useErrorCue(error: string | undefined): number | null {
  return useSubmits((count) => (error ? count : null));
}

/** The label above a control, and its hint, error and counter below. An error brings it into view. */
export function Field({
  label,
  required,
  hint,
  error,
  counter,
  children,
}: FieldProps & { counter?: string; children: ReactNode }): ReactElement {
  const styles = useFieldStyles();
  const fontScale = useFontScale();
  return (
    <Revealed cue={useErrorCue(error)} style={styles.field}>
      <Text variant="label">
        {label}
        {required && (
          <Text aria-hidden variant="label" color="danger">
            {'\u00a0*'}
          </Text>
        )}
      </Text>
      {children}
      {Boolean(error ?? hint ?? counter) && (
        <Row top wrap>
          <Column style={[styles.note, { flexBasis: (error ?? hint) ? NOTE_WIDTH * fontScale : 0 }]}>
            {error ? <ErrorLine message={error} /> : <Text variant="meta">{hint}</Text>}
          </Column>
          {counter !== undefined && (
            <Text variant="meta" style={styles.counter}>
              {counter}
            </Text>
          )}
        </Row>
      )}
    </Revealed>
  );
}

/** For a control that has no `Field` around it. */
export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  const cue = useErrorCue(message);
  return message ? (
    <Revealed cue={cue}>
      <ErrorLine message={message} />
    </Revealed>
  ) : null;
}

function ErrorLine({ message }: { message: string }): ReactElement {
  // A count of missing characters would otherwise be read out after every key.
  const [firstMessage] = useState(message);
  useAnnounced(firstMessage);
  return (
    <Text role="alert" variant="meta" color="danger">
      {message}
    </Text>
  );
}

/** A ruled capital heading between the parts of a form. */
export function SectionLabel({ title }: { title: string }): ReactElement {
  const styles = useFieldStyles();
  return (
    <View style={styles.rule}>
      <Text variant="pill" color="onQuiet" heading={2} style={styles.capitals}>
        {title}
      </Text>
    </View>
  );
}

/** `box`, `invalid` and `typed` give every kind of input the same look. */
export const useFieldStyles = themedStyles(({ colors }) => ({
  field: { gap: 6 },
  note: { flexGrow: 1, flexShrink: 1 },
  counter: { marginLeft: 'auto' },
  box: {
    minHeight: 48,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    outlineColor: colors.accent,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
  typed: { fontFamily: TYPE.input.fontFamily, fontSize: TYPE.input.fontSize, color: colors.heading },
  rule: {
    paddingTop: SPACE.xs,
    paddingBottom: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.chipBorder,
  },
  capitals: { textTransform: 'uppercase', letterSpacing: 0.5 },
}));
