import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';

import { commonText } from '@/i18n/text/common';
import { Question } from '@/ui/Question';

import { useLocale } from './contexts';

export function DiscardQuestion(props: { onDiscard: () => void; onCancel: () => void }): ReactElement {
  const { t } = useLocale();
  return (
    <Question
      title={t(commonText.unsavedTitle)}
      message={t(commonText.unsaved)}
      answers={[{ label: t(commonText.discard), kind: 'danger', onPress: props.onDiscard }]}
      onCancel={props.onCancel}
    />
  );
}

/** Asks before a route with unsaved entries is left. Clear `unsaved` in the render before leaving on purpose. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));
  return (
    leaving && <DiscardQuestion onDiscard={() => navigation.dispatch(leaving)} onCancel={() => setLeaving(null)} />
  );
}
