import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Stamp from 'lucide-react-native/icons/stamp';
import { observer } from 'mobx-react-lite';

import { REPORT_SECTIONS, type ReportSection } from '@/core/documentKinds';
import { FIRM } from '@/core/firm';
import { MAX_REVISION_LENGTH } from '@/core/project/project';
import { ProjectTextField } from '@/features/project/ProjectTextField';
import { LANGUAGE_NAMES } from '@/features/settings/languageNames';
import { useApp, useLocale } from '@/features/shared/contexts';
import { LANGUAGES } from '@/i18n/phrase';
import { buildingText } from '@/i18n/text/building';
import { firmText } from '@/i18n/text/firm';
import { reportSectionNames } from '@/i18n/text/reportSections';
import { shareText } from '@/i18n/text/share';
import { CheckRow, SegmentedField } from '@/ui/choices';
import { ListRow } from '@/ui/rows';
import { Disclosure, Section } from '@/ui/Section';

import { PAPER_OPTIONS } from './options';

export const SectionChoice = observer(function SectionChoice() {
  const { preferences } = useApp();
  const { t } = useLocale();
  const options = preferences.get(PAPER_OPTIONS);
  const count = options.leftOut.length;
  const include = (section: ReportSection, included: boolean): void => {
    const leftOut = REPORT_SECTIONS.filter((each) => (each === section ? !included : options.leftOut.includes(each)));
    preferences.set(PAPER_OPTIONS, { ...options, leftOut });
  };
  return (
    <Disclosure
      icon={ListChecks}
      title={t(shareText.sections)}
      subtitle={count > 0 ? t(shareText.sectionsLeftOut, { count }) : t(shareText.allSections)}
    >
      {REPORT_SECTIONS.map((section) => (
        <CheckRow
          key={section}
          label={t(reportSectionNames[section])}
          value={!options.leftOut.includes(section)}
          onChange={(included) => include(section, included)}
        />
      ))}
    </Disclosure>
  );
});

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export const PaperDetails = observer(function PaperDetails() {
  const { preferences } = useApp();
  const { t, language } = useLocale();
  const options = preferences.get(PAPER_OPTIONS);
  return (
    <Section title={t(shareText.onPapers)}>
      <ListRow
        icon={Stamp}
        title={t(firmText.title)}
        subtitle={preferences.get(FIRM).name || t(shareText.addFirm)}
        onPress={() => router.push('/settings/firm')}
      />
      <ProjectTextField field="client" label={t(buildingText.client)} />
      <ProjectTextField field="revision" label={t(shareText.revision)} maxLength={MAX_REVISION_LENGTH} />
      <SegmentedField
        label={t(shareText.language)}
        options={LANGUAGE_OPTIONS}
        value={options.language ?? language}
        onChange={(chosen) =>
          preferences.set(PAPER_OPTIONS, { ...options, language: chosen === language ? null : chosen })
        }
      />
    </Section>
  );
});
