import { useEffect, useState, type ReactElement } from 'react';

import { removedWithOwnData, type Apartment } from '@/core/project/building';
import { assignLayout } from '@/core/project/layoutEdits';
import type { BuildingFacts } from '@/core/project/project';
import { useProject } from '@/features/project/ProjectContext';
import { sectionPath } from '@/features/project/sections';
import { useLocale } from '@/features/shared/contexts';
import { LeaveGuard } from '@/features/shared/LeaveGuard';
import { goBack } from '@/features/shared/navigation';
import { unitName } from '@/i18n/names';
import { wizardText } from '@/i18n/text/wizard';
import { Question } from '@/ui/Question';

import { answersOf } from './answers';
import { Wizard } from './Wizard';

const NAMES_SHOWN = 8;

/** The wizard over an existing project. Finishing is one edit, which can be undone. */
export function RevisitWizard(): ReactElement {
  const { project, edit } = useProject();
  const locale = useLocale();
  const { t } = locale;
  const [initial] = useState(() => answersOf(project, locale));
  const [answers, setAnswers] = useState(initial);
  const [asking, setAsking] = useState<{ facts: BuildingFacts; removed: Apartment[] } | null>(null);
  const [finished, setFinished] = useState(false);
  useEffect(() => {
    if (finished) goBack(sectionPath(project.id, 'building'));
  }, [finished, project.id]);

  const apply = (facts: BuildingFacts): void => {
    // Assigning to no flat only drops the layouts that removed flats leave unused.
    if (answers !== initial) edit((current) => assignLayout(null, [])({ ...current, ...facts }));
    setAsking(null);
    setFinished(true);
  };
  const finish = (facts: BuildingFacts): void => {
    const removed = removedWithOwnData(project.apartments, facts.apartments);
    if (removed.length > 0) setAsking({ facts, removed });
    else apply(facts);
  };
  const namesOf = (units: Apartment[]): string => {
    const names = units
      .slice(0, NAMES_SHOWN)
      .map((unit) => unitName(unit, locale))
      .join(', ');
    return units.length > NAMES_SHOWN ? t(wizardText.andMore, { names, count: units.length - NAMES_SHOWN }) : names;
  };

  return (
    <>
      <Wizard answers={answers} onAnswers={setAnswers} existing={project} basis={project.basis} onFinish={finish} />
      <LeaveGuard unsaved={answers !== initial && !finished} />
      {asking && (
        <Question
          title={t(wizardText.removeTitle)}
          message={t(wizardText.removeMessage, { names: namesOf(asking.removed) })}
          answers={[{ label: t(wizardText.remove), kind: 'danger', onPress: () => apply(asking.facts) }]}
          onCancel={() => setAsking(null)}
        />
      )}
    </>
  );
}
