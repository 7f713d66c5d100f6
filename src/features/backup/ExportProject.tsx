import { useState, type ReactElement } from 'react';

import { useApp, useLocale } from '@/features/shared/contexts';
import { fileText } from '@/i18n/text/files';
import type { Delivery } from '@/platform/outgoingFile';
import { shareFile } from '@/platform/shareFile';
import { letScreenPaint } from '@/state/progress';
import { exportProject } from '@/state/projectFiles';
import { Progress } from '@/ui/Bars';
import { CheckRow } from '@/ui/choices';
import { Section } from '@/ui/Section';

import { DeliveryButtons } from './DeliveryButtons';

export function ExportProject({ id, onDone }: { id: string; onDone: () => void }): ReactElement {
  const app = useApp();
  const { t } = useLocale();
  const [withPrices, setWithPrices] = useState(false);
  const [share, setShare] = useState<number | null>(null);
  const deliver = async (delivery: Delivery): Promise<void> => {
    setShare(0.1);
    const project = await app.projects.read(id);
    setShare(0.6);
    await letScreenPaint();
    const content = await exportProject(app, project, withPrices);
    if (await shareFile({ name: project.name, type: 'json', content }, delivery)) onDone();
  };
  return (
    <>
      <Section footnote={t(fileText.exportHint)}>
        <CheckRow
          label={t(fileText.withPrices)}
          description={t(fileText.withPricesHint)}
          value={withPrices}
          onChange={setWithPrices}
        />
      </Section>
      {share !== null && <Progress label={t(fileText.preparing)} share={share} />}
      <DeliveryButtons label={t(fileText.export)} deliver={(how) => deliver(how).finally(() => setShare(null))} />
    </>
  );
}
