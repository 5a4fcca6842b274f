import { formatNumber } from '@towfolk/domain/format';
import { countCharacters } from '@towfolk/domain/input';
import { useContext, useState } from 'react';
import { TextInput } from 'react-native';
import { useMaskedInputProps } from 'react-native-mask-input';
import { makeStyles, radius, size, space, typography, useColors, useScheme } from '../../theme';
import { InsideSheet } from '../layout/Sheet';
import { Icon, Row, Text, useMaxFontScale } from '../ui';
import { FieldFrame } from './FieldFrame';
import { SheetInput } from './SheetInput';

/** The outlined box around a field's value. */
export function FieldBox({ focused, error, children }) {
  const styles = useStyles();
  const focusStyle = error ? styles.focusedInvalid : styles.focused;
  return <Row style={[styles.box, focused && focusStyle, error && styles.invalid]}>{children}</Row>;
}

/** `limit` shows a count and cuts nothing off: the schema refuses what is too long. */
export function TextBox({
  label,
  optional,
  hint,
  error,
  grow,
  icon,
  prefix,
  suffix,
  trailing,
  limit,
  value,
  onChange,
  onBlur,
  onFocus,
  multiline,
  style,
  ...input
}) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const Input = useContext(InsideSheet) ? SheetInput : TextInput;
  const text = value ?? '';
  const characterCount = limit && countCharacters(text);
  const counter = limit && (
    <Text variant="caption" color={characterCount > limit ? 'bad' : 'muted'}>
      {`${formatNumber(characterCount)} / ${formatNumber(limit)}`}
    </Text>
  );
  return (
    <FieldFrame {...{ label, optional, hint, error, grow, counter }}>
      <FieldBox focused={focused} error={error}>
        {icon && <Icon name={icon} color="muted" />}
        {prefix ? (
          <Text variant="input" color="muted">
            {prefix}
          </Text>
        ) : null}
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={text}
          onChangeText={onChange}
          onFocus={() => {
            setFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          multiline={multiline}
          maxFontSizeMultiplier={useMaxFontScale()}
          keyboardAppearance={useScheme()}
          placeholderTextColor={useColors().muted}
          style={[styles.input, multiline && styles.multiline, style]}
          {...input}
        />
        {suffix ? <Text color="muted">{suffix}</Text> : null}
        {trailing}
      </FieldBox>
    </FieldFrame>
  );
}

/** A TextBox shaped by a react-native-mask-input `mask`. `clean` sees pasted text first. */
export function MaskedBox({ mask, clean = (text) => text, value, onChange, ...box }) {
  const masked = useMaskedInputProps({
    mask,
    value: value ?? '',
    onChangeText: (text) => onChange(text),
  });
  return (
    <TextBox {...box} value={masked.value} onChange={(text) => masked.onChangeText(clean(text))} />
  );
}

const useStyles = makeStyles((colors) => ({
  box: {
    minHeight: size.field,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    borderWidth: size.line,
    borderColor: colors.fieldLine,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.brandText, boxShadow: `0 0 0 1px ${colors.brandText}` },
  invalid: { borderColor: colors.bad },
  focusedInvalid: { boxShadow: `0 0 0 1px ${colors.bad}` },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * size.field, paddingVertical: space.lg, textAlignVertical: 'top' },
}));
