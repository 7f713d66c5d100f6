import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { placeName, placeOf } from '@/core/data/places';
import { summaryOf } from '@/core/design/summary';
import type { ProjectFile } from '@/core/files/projectFile';
import { q } from '@/core/units';
import { useApp, useLocale } from '@/features/shared/contexts';
import { useTask } from '@/features/shared/useTask';
import { WriteFailure } from '@/features/shared/WriteFailure';
import { sectionText, tabText } from '@/i18n/text/common';
import { fileText } from '@/i18n/text/files';
import { importProject } from '@/state/projectFiles';
import { Button } from '@/ui/Button';
import { Plate } from '@/ui/Plate';
import { ValueRow } from '@/ui/rows';
import { Section } from '@/ui/Section';

export function ImportPreview({ file, onDone }: { file: ProjectFile; onDone: () => void }): ReactElement {
  const app = useApp();
  const { t, parts, number, date } = useLocale();
  const task = useTask();
  const { project, book } = file;
  const { loadKw } = useMemo(() => summaryOf(project), [project]);
  const counts = [
    { text: fileText.units, count: project.apartments.length },
    { text: fileText.rooms, count: project.layouts.reduce((sum, { rooms }) => sum + rooms.length, 0) },
    { text: sectionText.calculations, count: project.calculations.length },
    { text: tabText.products, count: book.products.length },
    { text: fileText.quotes, count: book.quotes.length },
  ].filter(({ count }) => count > 0);
  const take = (): void =>
    task.run(async () => {
      const id = await importProject(app, file);
      onDone();
      router.push(`/project/${id}`);
    });
  return (
    <>
      <Plate label={project.name} {...parts(q(loadKw, 'kW'))} note={placeName(placeOf(project))} />
      <Section footnote={t(fileText.asCopy)}>
        {counts.map(({ text, count }) => (
          <ValueRow key={text.en} label={t(text)} value={number(count)} />
        ))}
        <ValueRow label={t(fileText.lastEdited)} value={date(project.updatedAt)} />
      </Section>
      {task.failed && <WriteFailure />}
      <Button
        kind="primary"
        label={t(task.busy ? fileText.importing : fileText.import)}
        busy={task.busy}
        onPress={take}
      />
    </>
  );
}
