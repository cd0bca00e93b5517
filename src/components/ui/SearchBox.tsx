import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle, type TextInputProps } from 'react-native';

import { radius, sizes, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SearchBoxProps extends Pick<
  TextInputProps,
  'autoFocus' | 'maxLength' | 'onSubmitEditing' | 'onChangeText' | 'value'
> {
  /** Also the accessible name. */
  placeholder: string;
  /** Renders a button that looks like the box, for opening a search screen. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchBox({ onPress, style, ...inputProps }: SearchBoxProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { placeholder, value, onChangeText } = inputProps;
  const searchIcon = <Icon name="search" size={22} color="textSecondary" />;

  if (onPress) {
    return (
      <Touchable aria-label={placeholder} onPress={onPress} style={[styles.box, style]}>
        {searchIcon}
        <Text color="textSecondary" numberOfLines={1}>
          {placeholder}
        </Text>
      </Touchable>
    );
  }
  return (
    <View style={[styles.box, isFocused && styles.focused, style]}>
      {searchIcon}
      <Input
        {...inputProps}
        role="searchbox"
        aria-label={placeholder}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {value ? (
        <IconButton
          icon="cancel"
          size={20}
          color="textSecondary"
          label={t('clearSearch')}
          onPress={() => onChangeText?.('')}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.md,
    paddingEnd: 2,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
}));
