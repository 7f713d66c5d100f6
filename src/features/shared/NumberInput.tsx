import Diff from 'lucide-react-native/icons/diff';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import type { NumberRule } from '@/core/numberRule';
import { q, shownUnit } from '@/core/units';
import { entryProblem, fieldText, readField } from '@/i18n/numberEntry';
import { dotted } from '@/i18n/strings';
import { commonText } from '@/i18n/text/common';
import { Button, IconButton } from '@/ui/Button';
import { Chip } from '@/ui/choices';
import { InputBox } from '@/ui/InputBox';
import { Row } from '@/ui/layout';
import { rowStyles } from '@/ui/rows';
import { steady } from '@/ui/steady';
import { Text, TYPE } from '@/ui/Text';
import { FieldError } from '@/ui/TextField';
import { TEXT_SCALE } from '@/ui/textScale';
import { SPACE, usePalette } from '@/ui/theme';

import { useAfterAnswer } from './afterAnswer';
import { useLocale } from './contexts';

/** What stands in while nothing is typed, in the rule's unit. */
export interface Fallback {
  kind: 'calculated' | 'assumed';
  value: number;
}

export interface NumberInputProps {
  label: string;
  rule: NumberRule;
  /** As typed, in the user's unit. */
  text: string;
  onText: (text: string) => void;
  /** A rule with an `assumed` value brings its own. */
  fallback?: Fallback | null;
  /** Empty is an error, unless there is a fallback. */
  required?: boolean;
  /** Shows "required" before the field was touched: set it once the user has tried to go on. */
  insist?: boolean;
  /** Leaves out the reset button, which would double each row of a long list. Clearing the field does the same. */
  inList?: boolean;
  hint?: string;
  /** Takes the hint's place while an error shows. */
  errorHint?: string;
  /** A problem that the rule cannot see, such as one between two fields. */
  error?: string | null;
  autoFocus?: boolean;
  onBlur?: () => void;
  onSubmit?: () => void;
  /** Makes the keyboard's key lead on to another field. */
  onNext?: () => void;
  inputRef?: Ref<TextInput>;
  /** For amounts that are no quantity, such as money: their symbol, and their own reading of the text. */
  custom?: { symbol: string; problem: string | null };
}

export function assumptionOf(rule: NumberRule & { assumed?: number }): Fallback | null {
  return rule.assumed === undefined ? null : { kind: 'assumed', value: rule.assumed };
}

const BOX_WIDTH = 136;
const TYPING_PAUSE_MS = 600;

/** True once a text has stood for a moment. Null stands for a text that nobody waits on. */
function useHasStood(text: string | null): boolean {
  const [stood, setStood] = useState<string | null>(null);
  useEffect(() => {
    if (text === null) return;
    const timer = setTimeout(() => setStood(text), TYPING_PAUSE_MS);
    return () => {
      clearTimeout(timer);
      setStood(null);
    };
  }, [text]);
  return stood === text;
}

function PlainNumberInput({ inputRef, ...props }: NumberInputProps): ReactElement {
  const { label, rule, text, onText, fallback = assumptionOf(rule), custom } = props;
  const locale = useLocale();
  const { t } = locale;
  const { accent } = usePalette();
  const [visit, setVisit] = useState<'none' | 'now' | 'past'>('none');

  const entry = readField(text, rule, locale);
  const empty = entry.kind === 'empty';
  const lacking = empty && props.required && !fallback && (props.insist || visit === 'past');
  const justStarted = visit === 'now' && /^-?[.,]?$/.test(text);
  const ruleProblem = entry.kind === 'value' || ((justStarted || empty) && !lacking) ? null : entry;
  const ownProblem = custom ? custom.problem : ruleProblem && entryProblem(ruleProblem, rule, locale);
  // "7" is on its way to "75" and "1.250.0" to an amount. An error that came and went would shake the form.
  const unfinished = visit === 'now' && !empty && (custom ? !!ownProblem : entry.kind === 'tooSmall' && rule.min > 0);
  const hasStood = useHasStood(unfinished ? text : null);
  const problem = (unfinished && !hasStood ? null : ownProblem) ?? props.error;
  const hint = (problem && props.errorHint) || props.hint;
  const resettable = useAfterAnswer(!!fallback && !empty && !props.inList);
  const origin = fallback && t(commonText[empty ? fallback.kind : 'typed']);
  const symbol = custom?.symbol ?? locale.symbol(shownUnit(rule.unit, locale.units));
  // A phone's number pad has no minus.
  const needsSign = rule.min < 0;
  const fallbackText = fallback ? fieldText(fallback.value, rule.unit, locale, true) : '';

  return (
    <View style={styles.field}>
      <View style={rowStyles.words}>
        <View style={rowStyles.label}>
          <Text>{label}</Text>
          {!!(origin || hint) && <Text kind="caption">{dotted(origin, hint)}</Text>}
        </View>
        <InputBox
          label={label}
          value={text}
          onChangeText={onText}
          placeholder={fallbackText}
          invalid={!!problem}
          dashed={empty && fallback?.kind === 'assumed'}
          inputMode={rule.whole ? 'numeric' : 'decimal'}
          ref={inputRef}
          returnKeyType={props.onNext ? 'next' : 'done'}
          blurOnSubmit={!props.onNext}
          selectTextOnFocus
          onSubmitEditing={props.onNext ?? props.onSubmit}
          autoFocus={props.autoFocus}
          onFocus={() => setVisit('now')}
          onBlur={() => {
            setVisit('past');
            props.onBlur?.();
          }}
          boxStyle={[styles.box, { width: (BOX_WIDTH + (custom || symbol.length > 4 ? 20 : 0)) * TEXT_SCALE }]}
          style={[styles.input, !empty && [TYPE.strong, { color: accent }]]}
          start={
            needsSign && (
              <IconButton
                label={t(commonText.flipSign)}
                icon={Diff}
                colour="muted"
                onPress={() => onText(flipSign(text || fallbackText))}
              />
            )
          }
          end={
            <Text kind="caption" style={styles.unit}>
              {symbol}
            </Text>
          }
        />
      </View>
      {!!problem && <FieldError message={problem} />}
      {entry.kind === 'ambiguous' && !custom && (
        <Row>
          {entry.choices.map((choice) => (
            <Chip key={choice} label={`${choice} ${symbol}`.trim()} onPress={() => onText(choice)} />
          ))}
        </Row>
      )}
      {fallback && resettable && (
        <Button
          kind="quiet"
          icon={RotateCcw}
          label={t(fallback.kind === 'assumed' ? commonText.resetToAssumed : commonText.resetToCalculated, {
            value: q(fallback.value, rule.unit),
          })}
          onPress={() => onText('')}
        />
      )}
    </View>
  );
}

/** The app's one number field, as a row of a section. The caller keeps the text; `NumberField` keeps it for a value. */
export const NumberInput = steady(PlainNumberInput);

function flipSign(text: string): string {
  return /^[-−]/.test(text) ? text.slice(1) : `-${text}`;
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs, paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  box: { maxWidth: '100%' },
  input: { textAlign: 'right', paddingLeft: SPACE.xs, paddingRight: SPACE.xs },
  unit: { flexShrink: 0, paddingRight: SPACE.s },
});
