import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { InputBox, type InputBoxProps } from './InputBox';
import { Column, Inset, Row } from './layout';
import { steady } from './steady';
import { Text } from './Text';
import { useLook, usePalette } from './theme';

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <Row role="alert" gap="$xs" alignItems="flex-start">
      <Icon glyph={CircleAlert} colour="danger" size={17} />
      <Text kind="caption" colour="danger" fill>
        {message}
      </Text>
    </Row>
  );
}

export interface TextFieldProps extends InputBoxProps {
  error?: string | null;
  hint?: string;
}

function PlainTextField({ error, hint, ...input }: TextFieldProps): ReactElement {
  return (
    <Inset gap="$xs">
      <Text kind="label" colour="muted">
        {input.label}
      </Text>
      <InputBox {...input} invalid={!!error} style={input.multiline && { minHeight: 72, textAlignVertical: 'top' }} />
      {error ? <FieldError message={error} /> : !!hint && <Text kind="caption">{hint}</Text>}
    </Inset>
  );
}

export const TextField = steady(PlainTextField);

export interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmitEditing?: () => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { words } = useLook();
  const { panel } = usePalette();
  return (
    <InputBox
      {...props}
      placeholder={props.label}
      inputMode="search"
      autoCorrect={false}
      autoCapitalize="none"
      boxStyle={{ backgroundColor: panel }}
      start={
        <Column paddingLeft="$m">
          <Icon glyph={Search} size={18} />
        </Column>
      }
      end={
        !!props.value && (
          <IconButton label={words.clear} icon={X} colour="muted" onPress={() => props.onChangeText('')} />
        )
      }
    />
  );
}
