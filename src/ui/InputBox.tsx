import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { TYPE } from './Text';
import { RADIUS, SPACE, TOUCH_TARGET, useLook, usePalette } from './theme';

export interface InputBoxProps extends TextInputProps {
  /** What a screen reader says. */
  label: string;
  invalid?: boolean;
  /** Marks an assumption. */
  dashed?: boolean;
  start?: ReactNode;
  end?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** The outlined box that every field types into. */
export function InputBox({
  label,
  invalid,
  dashed,
  start,
  end,
  boxStyle,
  style,
  ...input
}: InputBoxProps): ReactElement {
  const palette = usePalette();
  const { scheme } = useLook();
  const [focused, setFocused] = useState(false);
  const borderColor = invalid ? palette.danger : focused ? palette.accent : palette.edge;
  const outline: ViewStyle = {
    borderColor,
    backgroundColor: focused ? palette.panel : palette.well,
    borderStyle: dashed && !focused ? 'dashed' : 'solid',
    boxShadow: focused ? `0 0 0 1px ${borderColor}` : undefined,
  };
  return (
    <View style={[styles.box, outline, boxStyle]}>
      {start}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={palette.muted}
        keyboardAppearance={scheme}
        autoComplete="off"
        {...input}
        // react-native-web selects a moment after the focus, and would swallow a digit typed meanwhile.
        selectTextOnFocus={input.selectTextOnFocus && Platform.OS !== 'web'}
        onFocus={(event) => {
          if (input.selectTextOnFocus && Platform.OS === 'web') (event.target as unknown as HTMLInputElement).select();
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[TYPE.body, styles.input, { color: palette.ink }, style]}
      />
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.s },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    // The box shows the focus.
    ...Platform.select({ web: { outlineStyle: 'solid', outlineWidth: 0 } as const }),
  },
});
