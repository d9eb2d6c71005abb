import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { TextSection } from '@/domain/legal/texts';

export function TextSections({ sections }: { sections: TextSection[] }): ReactElement {
  return (
    <Card gap="xl">
      {sections.map(({ heading, paragraphs }) => (
        <Column key={heading} gap="sm">
          <Text variant="section" heading={2}>
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable>
              {paragraph}
            </Text>
          ))}
        </Column>
      ))}
    </Card>
  );
}
