import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { isCalculatorId } from '@/core/calculators/registry';
import type { CalculatorId } from '@/core/project/calculations';
import { useLocale } from '@/features/shared/contexts';
import { goBack } from '@/features/shared/navigation';
import { NotFound } from '@/features/shared/NotFound';
import { calculatorScreenText } from '@/i18n/text/calculators/screens';
import { tabText } from '@/i18n/text/common';
import { useIsTablet } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { SplitView } from '@/ui/SplitView';
import { SearchField } from '@/ui/TextField';

import { CalculatorList } from './CalculatorList';
import { RememberedCalculator } from './RememberedCalculator';

const LIST_WIDTH = 320;

const showBeside = (id: CalculatorId): void => router.setParams({ id });
const showOnTop = (id: CalculatorId): void => router.push(`/calculator/${id}`);

function useCalculatorId(): CalculatorId | undefined {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return isCalculatorId(id) ? id : undefined;
}

export function CalculatorScreen(): ReactElement {
  const id = useCalculatorId();
  return id ? <RememberedCalculator key={id} id={id} onBack={() => goBack('/calculators')} /> : <NotFound />;
}

export function CalculatorsScreen(): ReactElement {
  const { t } = useLocale();
  const tablet = useIsTablet();
  const [query, setQuery] = useState('');
  const id = useCalculatorId() ?? 'pump';
  const list = (
    <Screen
      title={t(tabText.calculators)}
      pinned={<SearchField label={t(calculatorScreenText.search)} value={query} onChangeText={setQuery} />}
    >
      <CalculatorList query={query} selected={tablet ? id : undefined} onOpen={tablet ? showBeside : showOnTop} />
    </Screen>
  );
  return <SplitView list={list} listWidth={LIST_WIDTH} detail={<RememberedCalculator key={id} id={id} />} />;
}
