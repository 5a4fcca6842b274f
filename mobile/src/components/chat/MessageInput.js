import { Platform, TextInput } from 'react-native';
import { makeStyles, size, space, typography, useColors, useScheme } from '../../theme';
import { useMaxFontScale } from '../ui';

const TALLEST_INPUT = 132;

export const MessageInput = (props) => (
  <TextInput
    placeholderTextColor={useColors().muted}
    keyboardAppearance={useScheme()}
    maxFontSizeMultiplier={useMaxFontScale()}
    style={useStyles().input}
    {...props}
  />
);

const useStyles = makeStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    maxHeight: TALLEST_INPUT,
    // A phone's input grows with its text by itself; a browser's has to be told.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
    paddingHorizontal: space.lg,
    paddingTop: space.sm + space.xxs,
    paddingBottom: space.sm + space.xxs,
    borderRadius: size.target / 2,
    borderWidth: size.line,
    borderColor: colors.fieldLine,
    outlineColor: colors.brandText,
    backgroundColor: colors.page,
    color: colors.text,
    ...typography.input,
  },
}));
