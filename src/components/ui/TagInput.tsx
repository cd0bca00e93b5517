import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { appendTags, TAG_SEPARATOR } from '@/utils/tags';

import { Chip } from './Chip';
import type { FieldProps } from './FieldFrame';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

export interface TagInputProps extends FieldProps {
  value: readonly string[];
  onChange: (tags: string[]) => void;
  maxTagCount: number;
  maxTagLength: number;
  placeholder?: string;
}

/**
 * The typed text becomes a chip on a comma, on the return key, on the add button and on blur. It is
 * part of `value` before that, because pressing a form's submit button does not blur the input.
 */
export function TagInput({
  value,
  onChange,
  maxTagCount,
  maxTagLength,
  error,
  ...fieldProps
}: TagInputProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [limitError, setLimitError] = useState<string>();
  const [typedTag, setTypedTag] = useState<string>();
  const chipTags = value.filter((tag) => tag !== typedTag);

  function getLimitError(tags: string[]): string | undefined {
    if (tags.length > maxTagCount) return t('field.tagLimit', { limit: maxTagCount });
    const isTooLong = tags.some((tag) => Array.from(tag).length > maxTagLength);
    return isTooLong ? t('field.tagTooLong', { limit: maxTagLength }) : undefined;
  }

  function updateTags(input: string, isComplete: boolean): void {
    const tags = appendTags(chipTags, input);
    const nextLimitError = getLimitError(tags);
    const nextValue = nextLimitError ? chipTags : tags;
    const isCleared = isComplete && !nextLimitError;
    setLimitError(nextLimitError);
    setText(isCleared ? '' : input);
    setTypedTag(isCleared ? undefined : nextValue[chipTags.length]);
    if (nextValue.join() !== value.join()) onChange(nextValue);
  }

  function removeTag(removedTag: string): void {
    setLimitError(undefined);
    onChange(value.filter((tag) => tag !== removedTag));
  }

  return (
    <View style={styles.field}>
      <TextField
        {...fieldProps}
        value={text}
        error={limitError ?? error}
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={(input) => updateTags(input, TAG_SEPARATOR.test(input))}
        onSubmitEditing={() => updateTags(text, true)}
        onBlur={() => updateTags(text, true)}
        trailing={
          <IconButton
            icon="add"
            color="accent"
            label={t('actions.add')}
            onPress={() => updateTags(text, true)}
            style={styles.add}
          />
        }
      />
      {chipTags.length > 0 && (
        <View style={styles.tags}>
          {chipTags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              trailingIcon="close"
              accessibilityLabel={t('field.removeTag', { tag })}
              onPress={() => removeTag(tag)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  add: { marginEnd: -spacing.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
