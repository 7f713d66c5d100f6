import type { ReactElement } from 'react';

import { Button, type ButtonProps } from './Button';
import { Column } from './layout';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useLook } from './theme';

export interface QuestionProps {
  title: string;
  message?: string;
  /** The ways to go on. Cancel is added. */
  answers: readonly Pick<ButtonProps, 'label' | 'kind' | 'onPress' | 'busy'>[];
  onCancel: () => void;
}

/** A confirmation or a choice, shown while mounted. `Alert.alert` does nothing on the web. */
export function Question({ title, message, answers, onCancel }: QuestionProps): ReactElement {
  const { words } = useLook();
  return (
    <Sheet title={title} onClose={onCancel}>
      {!!message && (
        <Column paddingHorizontal="$xs">
          <Text>{message}</Text>
        </Column>
      )}
      <Column gap="$s">
        {answers.map((answer) => (
          <Button key={answer.label} kind="primary" {...answer} />
        ))}
        <Button label={words.cancel} onPress={onCancel} />
      </Column>
    </Sheet>
  );
}
