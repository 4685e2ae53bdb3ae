import { listTemplates } from '@regulars/book/templates/templates.ts';
import { findBuiltInTemplate } from '@regulars/core/templates/built-in-templates.ts';
import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { useBookQuery } from '../../../state/use-book-query.ts';
import { ListCard } from '../../../ui/Card.tsx';
import { ListRow } from '../../../ui/ListRow.tsx';
import { Screen } from '../../../ui/screen/Screen.tsx';
import { Section } from '../../../ui/Section.tsx';

export function TemplatesScreen({ navigation }: ScreenProps<'Templates'>): ReactElement {
  const [builtIn, custom] = partition(useBookQuery(listTemplates) ?? [], ({ id }) => Boolean(findBuiltInTemplate(id)));
  const sections = [
    { title: 'Your own', templates: custom },
    { title: 'Built in', templates: builtIn },
  ].filter(({ templates }) => templates.length > 0);

  return (
    <Screen title="Templates" fab={{ label: 'New template', onPress: () => navigation.navigate('TemplateForm') }}>
      {sections.map(({ title, templates }) => (
        <Section key={title} title={title}>
          <ListCard>
            {templates.map((template) => (
              <ListRow
                key={template.id}
                title={template.name}
                subtitle={template.body}
                onPress={() => navigation.navigate('TemplateForm', template)}
              />
            ))}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}
