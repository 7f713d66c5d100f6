import { observer } from 'mobx-react-lite';

import { CURRENCIES, LANGUAGE_CHOICES, THEME_CHOICES } from '@/core/settings';
import { FLOW_UNITS, POWER_UNITS, PRESSURE_UNITS, type UnitPreferences } from '@/core/units';
import { useApp, useLocale } from '@/features/shared/contexts';
import { settingsText } from '@/i18n/text/settings';
import { SegmentedField } from '@/ui/choices';
import { Section } from '@/ui/Section';

import { LANGUAGE_NAMES } from './languageNames';

export const GeneralSettings = observer(function GeneralSettings() {
  const app = useApp();
  const { t, symbol } = useLocale();
  const { language, theme, units, currency } = app.settings;
  const unitField = <Kind extends keyof UnitPreferences>(kind: Kind, choices: readonly UnitPreferences[Kind][]) => (
    <SegmentedField
      label={t(settingsText[kind as keyof UnitPreferences])}
      options={choices.map((value) => ({ value, label: symbol(value) }))}
      value={units[kind]}
      onChange={(unit) => app.changeSettings({ units: { ...units, [kind]: unit } })}
    />
  );
  return (
    <>
      <Section>
        <SegmentedField
          label={t(settingsText.language)}
          options={LANGUAGE_CHOICES.map((value) => ({
            value,
            label: value === 'device' ? t(settingsText.device) : LANGUAGE_NAMES[value],
          }))}
          value={language}
          onChange={(value) => app.changeSettings({ language: value })}
        />
        <SegmentedField
          label={t(settingsText.theme)}
          options={THEME_CHOICES.map((value) => ({ value, label: t(settingsText[value]) }))}
          value={theme}
          onChange={(value) => app.changeSettings({ theme: value })}
        />
      </Section>
      <Section title={t(settingsText.units)} footnote={t(settingsText.unitsNote)}>
        {unitField('power', POWER_UNITS)}
        {unitField('pressure', PRESSURE_UNITS)}
        {unitField('flow', FLOW_UNITS)}
        <SegmentedField
          label={t(settingsText.currency)}
          options={CURRENCIES.map((value) => ({ value, label: value }))}
          value={currency}
          onChange={(value) => app.changeSettings({ currency: value })}
        />
      </Section>
    </>
  );
});
