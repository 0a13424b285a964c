import type { TechniqueContent } from '@diario/core/api/techniques';
import { MAX_TAGS } from '@diario/core/rules/limits';
import { appendTags, listUsedTags, suggestNames } from '@diario/core/rules/technique-names';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useRows } from '../../data/use-diary';
import { Chip } from '../../ui/chip';
import { ChipRow } from '../../ui/chip-group';
import { Column } from '../../ui/layout';
import { TextField } from '../../ui/text-field';
import { SuggestionChips } from './suggestion-chips';

/** The form's value includes the tag being typed, so that saving or a draft never drops it. */
export function TagsField({ control }: { control: Control<TechniqueContent> }) {
  const { field, fieldState } = useController({ control, name: 'tags' });
  const [tags, setTags] = useState(field.value ?? []);
  const [typedText, setTypedText] = useState('');
  const techniques = useRows('techniques');
  const knownTags = useMemo(() => listUsedTags(techniques), [techniques]);
  const unusedTags = knownTags.filter((tag) => !tags.includes(tag));
  // The error is an array when it is about single tags rather than the list.
  const error = [fieldState.error].flat().find(Boolean);

  function updateField(nextTags: string[], nextTypedText: string) {
    setTags(nextTags);
    setTypedText(nextTypedText);
    field.onChange(appendTags(nextTags, [nextTypedText], knownTags));
  }

  function addTag(tag: string) {
    updateField(appendTags(tags, [tag], knownTags), '');
  }

  function changeText(text: string) {
    const completedTags = text.split(',');
    const remainder = completedTags.pop() ?? '';
    updateField(appendTags(tags, completedTags, knownTags), remainder.trimStart());
  }

  return (
    <Column gap="xs">
      <TextField
        ref={field.ref}
        label="Tags"
        placeholder={`Até ${MAX_TAGS}, separadas por vírgula`}
        autoCapitalize="none"
        blurOnSubmit={false}
        value={typedText}
        onChangeText={changeText}
        onSubmitEditing={() => addTag(typedText)}
        error={error?.message}
      />
      {tags.length > 0 && (
        <ChipRow>
          {tags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              accessibilityLabel={`Remover ${tag}`}
              selected
              trailingIcon={X}
              onPress={() =>
                updateField(
                  tags.filter((other) => other !== tag),
                  typedText,
                )
              }
            />
          ))}
        </ChipRow>
      )}
      {tags.length < MAX_TAGS && (
        <SuggestionChips names={suggestNames(unusedTags, typedText)} onSelect={addTag} />
      )}
    </Column>
  );
}
