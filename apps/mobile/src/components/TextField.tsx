import { textDirection } from '@letterloft/catalog';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useWords } from '../i18n/words';
import { CONTROL_RADIUS, TOUCH_TARGET, useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { IconButton, squareTarget } from './IconButton';

interface Props extends TextInputProps {
  label: string;
  icon: IconName;
  value: string;
  onChangeText: (text: string) => void;
}

export function TextField({ label, icon, value, onChangeText, ...props }: Props): ReactElement {
  const { t } = useWords();
  const { colors, direction } = useTheme();
  const [focused, setFocused] = useState(false);
  const textAlign = (value ? textDirection(value) : direction) === 'rtl' ? 'right' : 'left';
  return (
    <View
      style={[
        styles.field,
        { backgroundColor: colors.card, borderColor: focused ? colors.accent : colors.line },
      ]}
    >
      <View style={squareTarget}>
        <Icon name={icon} size={18} />
      </View>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        autoCorrect={false}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, { color: colors.ink, textAlign }]}
        {...props}
      />
      {value !== '' && (
        <IconButton label={t('common.clearText')} icon="x" size={18} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', borderWidth: 1, borderRadius: CONTROL_RADIUS },
  // The field's border shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    maxHeight: 132,
    paddingVertical: 12,
    paddingHorizontal: 0,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
