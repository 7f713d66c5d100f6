import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { RadioList, type ChoiceProps } from './choices';
import { Icon } from './Icon';
import { Panel } from './layout';
import { rowStyles } from './rows';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One of many options: a row with the chosen one, which opens the rest in a sheet. */
export function SelectRow<Value>({ onChange, ...choice }: ChoiceProps<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const choose = (value: Value): void => {
    setOpen(false);
    onChange(value);
  };
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={rowStyles.row}>
        <View style={rowStyles.words}>
          <Text style={rowStyles.label}>{choice.label}</Text>
          <Text kind="strong" colour="accent">
            {choice.options.find(({ value }) => value === choice.value)?.label}
          </Text>
        </View>
        <Icon glyph={ChevronsUpDown} size={18} />
      </Touchable>
      {open && (
        <Sheet title={choice.label} onClose={() => setOpen(false)}>
          <Panel>
            <RadioList {...choice} onChange={choose} />
          </Panel>
        </Sheet>
      )}
    </>
  );
}
