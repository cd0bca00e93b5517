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

/** Adds the typed text as a tag on a comma, on the return key, on the add button and on blur. */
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

  function addTags(input: string): void {
    const tags = appendTags(value, input);
    if (tags.length > maxTagCount) {
      setLimitError(t('field.tagLimit', { limit: maxTagCount }));
    } else if (tags.some((tag) => Array.from(tag).length > maxTagLength)) {
      setLimitError(t('field.tagTooLong', { limit: maxTagLength }));
    } else {
      setText('');
      if (tags.length > value.length) {
        onChange(tags);
      }
    }
  }

  function handleChangeText(input: string): void {
    setText(input);
    setLimitError(undefined);
    if (TAG_SEPARATOR.test(input)) {
      addTags(input);
    }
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
        onChangeText={handleChangeText}
        onSubmitEditing={() => addTags(text)}
        onBlur={() => addTags(text)}
        trailing={
          <IconButton
            icon="add"
            color="accent"
            label={t('actions.add')}
            onPress={() => addTags(text)}
            style={styles.add}
          />
        }
      />
      {value.length > 0 && (
        <View style={styles.tags}>
          {value.map((tag) => (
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
