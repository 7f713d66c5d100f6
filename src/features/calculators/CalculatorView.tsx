import Share2 from 'lucide-react-native/icons/share-2';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { type ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAfterAnswer } from '@/features/shared/afterAnswer';
import { commonText } from '@/i18n/text/common';
import { IconButton } from '@/ui/Button';
import { useIsTablet } from '@/ui/layout';
import { Screen, screenStyles, type ScreenProps } from '@/ui/Screen';
import { Scroller } from '@/ui/Scroller';
import { SPACE } from '@/ui/theme';
import { TEXT_SCALE } from '@/ui/textScale';

import { Assumptions, Inputs } from './Inputs';
import { AnswerPlate, Explanation, Results } from './Results';
import { ShareSheet } from './ShareSheet';
import type { CalculatorForm } from './useCalculatorForm';

/** A window this wide, in points at normal text size, has room for inputs and results beside the list. */
const TWO_COLUMNS_FROM = 1120;

export interface CalculatorViewProps extends Pick<ScreenProps, 'subtitle' | 'onBack' | 'actions' | 'footer'> {
  form: CalculatorForm;
  /** The user's name for the calculation. */
  name?: string;
  /** Above the inputs. */
  lead?: ReactNode;
}

/** Inputs always come before results, which would otherwise move the fields as they come and go. */
export function CalculatorView({ form, name = '', lead, actions, ...screen }: CalculatorViewProps): ReactElement {
  const { words, calculation } = form;
  const { mode } = form.draft;
  const { width } = useWindowDimensions();
  const twoColumns = useIsTablet() && width / TEXT_SCALE >= TWO_COLUMNS_FROM;
  const [sharing, setSharing] = useState(false);
  const inputPane = useRef<ScrollView>(null);
  useEffect(() => {
    inputPane.current?.scrollTo({ y: 0, animated: false });
  }, [mode]);

  const settled = useAfterAnswer(form);
  const results = <Results form={settled} />;
  const explanation = <Explanation form={settled} />;
  return (
    <Screen
      {...screen}
      title={words.title}
      scroll={false}
      pinned={<AnswerPlate form={form} />}
      actions={
        <>
          {actions}
          <IconButton
            label={words.locale.t(commonText.share)}
            icon={Share2}
            disabled={calculation.status !== 'ok'}
            onPress={() => setSharing(true)}
          />
        </>
      }
    >
      <View style={[screenStyles.fill, screenStyles.column, styles.panes]}>
        <Scroller ref={inputPane} style={screenStyles.fill} contentContainerStyle={screenStyles.content}>
          {lead}
          <Inputs form={form} />
          {!twoColumns && results}
          {mode === 'quick' && <Assumptions form={settled} />}
          {!twoColumns && explanation}
        </Scroller>
        {twoColumns && (
          <Scroller style={screenStyles.fill} contentContainerStyle={screenStyles.content}>
            {results}
            {explanation}
          </Scroller>
        )}
      </View>
      {sharing && <ShareSheet form={form} name={name} onClose={() => setSharing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ panes: { flexDirection: 'row', gap: SPACE.m } });
