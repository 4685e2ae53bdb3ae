import { MAX_TAG_LENGTH } from '@regulars/core/clients/client-form.ts';
import { foldText } from '@regulars/core/text/normalize.ts';
import { uniqBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { Chip } from '../Chip.tsx';
import { Row } from '../layout.tsx';
import { spacing } from '../theme/tokens.ts';
import { FieldFrame, type FieldProps } from './FieldFrame.tsx';
import { TextBox } from './TextField.tsx';

const MAX_SUGGESTION_COUNT = 8;

/** The text being typed is already part of `value`, so saving without pressing Return keeps it. */
export function TagsField({
  value,
  onChange,
  suggestions,
  ...frame
}: FieldProps<string[]> & { suggestions: string[] }): ReactElement {
  const [chosenTags, setChosenTags] = useState(value);
  const [draft, setDraft] = useState('');

  function addTags(tags: string[], texts: string[]): string[] {
    const newTags = texts.map(
      (text) => suggestions.find((tag) => foldText(tag) === foldText(text.trim())) ?? text.trim(),
    );
    return uniqBy([...tags, ...newTags.filter(Boolean)], foldText);
  }

  function updateTags(tags: string[], nextDraft: string): void {
    setChosenTags(tags);
    setDraft(nextDraft);
    onChange(addTags(tags, [nextDraft]));
  }

  function handleTyping(text: string): void {
    const parts = text.split(',');
    updateTags(addTags(chosenTags, parts.slice(0, -1)), parts.at(-1)?.trimStart() ?? '');
  }

  const matches = suggestions.filter((tag) => foldText(tag).includes(foldText(draft))).slice(0, MAX_SUGGESTION_COUNT);
  const visibleTags = [...new Set([...matches, ...chosenTags])];
  return (
    <FieldFrame {...frame}>
      <TextBox
        label={frame.label}
        placeholder="Add a tag"
        kind="name"
        maxLength={MAX_TAG_LENGTH}
        value={draft}
        onChange={handleTyping}
        submitBehavior="submit"
        onSubmitEditing={() => handleTyping(`${draft},`)}
      />
      {visibleTags.length > 0 && (
        <Row gap="sm" wrap style={{ marginTop: spacing.xs }}>
          {visibleTags.map((tag) => {
            const isSelected = chosenTags.includes(tag);
            const toggleTag = (): void =>
              isSelected
                ? updateTags(
                    chosenTags.filter((chosen) => chosen !== tag),
                    draft,
                  )
                : updateTags([...chosenTags, tag], '');
            return (
              <Chip
                key={tag}
                role="checkbox"
                label={tag}
                icon={isSelected ? 'check' : 'plus'}
                isSelected={isSelected}
                onPress={toggleTag}
              />
            );
          })}
        </Row>
      )}
    </FieldFrame>
  );
}
