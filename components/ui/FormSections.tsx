import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Form } from '@/hooks/useForm';
import { Column } from './Layout';
import { Revealed } from './Scroller';
import { ReadOnlyContext } from './TextField';

/** `inputs` are the names under which the section's problems are reported. */
type Section = { title: string; inputs: readonly string[] };

type FormSectionsProps<S> = {
  form: Pick<Form<object>, 'errorOf' | 'isSubmitting' | 'submitCount'>;
  sections: readonly S[];
  renderSection(section: S): ReactNode;
};

/** A long form. It scrolls to its first problem, and is locked while being sent, as a change would be lost. */
export function FormSections<S extends Section>({
  form,
  sections,
  renderSection,
}: FormSectionsProps<S>): ReactElement {
  const { isSubmitting, submitCount, errorOf } = form;
  const firstFaulty = sections.find(({ inputs }) => inputs.some(errorOf));
  return (
    <ReadOnlyContext value={isSubmitting}>
      <Column collapsable={false} aria-busy={isSubmitting} style={isSubmitting && styles.locked}>
        {sections.map((section) => (
          <Revealed
            key={section.title}
            cue={isSubmitting ? null : submitCount}
            when={section === firstFaulty}
          >
            {renderSection(section)}
          </Revealed>
        ))}
      </Column>
    </ReadOnlyContext>
  );
}

const styles = StyleSheet.create({ locked: { pointerEvents: 'none', opacity: 0.7 } });
