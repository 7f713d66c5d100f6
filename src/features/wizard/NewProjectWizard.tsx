import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { newProject, type BuildingFacts } from '@/core/project/project';
import { useApp, useLocale } from '@/features/shared/contexts';
import { useTask } from '@/features/shared/useTask';
import { WriteFailure } from '@/features/shared/WriteFailure';
import { wizardText } from '@/i18n/text/wizard';
import type { Preference } from '@/state/preferences';
import { Notice } from '@/ui/Notice';

import { FRESH_ANSWERS, type Answers } from './answers';
import { LAST_STEP } from './useWizard';
import { Wizard } from './Wizard';

/** Half-given answers are kept, so that a phone call or a closed app loses nothing. */
const UNFINISHED: Preference<Answers | null> = { key: 'wizard', initial: null };

export const NewProjectWizard = observer(function NewProjectWizard() {
  const app = useApp();
  const { t } = useLocale();
  const task = useTask();
  const [resumedFrom] = useState(() => app.preferences.get(UNFINISHED));
  const [answers, setAnswers] = useState(resumedFrom ?? FRESH_ANSWERS);
  const keep = (next: Answers): void => {
    setAnswers(next);
    app.preferences.set(UNFINISHED, next === FRESH_ANSWERS ? null : next);
  };
  const { basis } = app.settings;
  const finish = (facts: BuildingFacts): void =>
    task.run(async () => {
      const project = newProject(facts, { id: app.services.newId(), now: app.services.now(), basis });
      await app.projects.add(project);
      app.preferences.set(UNFINISHED, null);
      router.replace(`/project/${project.id}`);
    });

  const startOver = { label: t(wizardText.startOver), onPress: () => keep(FRESH_ANSWERS) };
  const notice = task.failed
    ? { step: LAST_STEP, content: <WriteFailure /> }
    : answers === resumedFrom
      ? { step: 1, content: <Notice tone="note" message={t(wizardText.resumed)} actions={[startOver]} /> }
      : undefined;
  return (
    <Wizard
      answers={answers}
      onAnswers={keep}
      existing={null}
      basis={basis}
      onFinish={finish}
      saving={task.busy}
      notice={notice}
    />
  );
});
