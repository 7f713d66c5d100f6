import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import type { DocumentKind } from '@/core/documentKinds';
import { FIRM } from '@/core/firm';
import type { Job } from '@/documents/job';
import type { Progress } from '@/documents/progress';
import { useProject } from '@/features/project/ProjectContext';
import { useApp, useLocale } from '@/features/shared/contexts';
import { useTask } from '@/features/shared/useTask';
import { createLocale } from '@/i18n/locale';
import { shareText } from '@/i18n/text/share';
import { fileNameOf, type Delivery } from '@/platform/outgoingFile';
import { shareFile } from '@/platform/shareFile';
import { shareText as shareMessage } from '@/platform/shareText';
import { PriceBook } from '@/state/priceBook';
import { letScreenPaint } from '@/state/progress';
import { useToast } from '@/ui/Toast';

import { makeFile } from './makeFile';
import { PAPER_OPTIONS } from './options';

export interface Order {
  kind: DocumentKind;
  delivery: Delivery | 'copy';
}

export interface Sharing {
  send: (order: Order) => void;
  /** What is being made, and how much of it is done. */
  making: { kind: DocumentKind; share: number } | null;
  failed: Order | null;
}

const PAINT_EVERY_MS = 120;

/** Gives the screen a turn now and then: a turn after every page would take longer than the pages. */
function paced(show: (share: number) => void): Progress {
  let paintedAt = Date.now();
  return async (share) => {
    if (Date.now() - paintedAt < PAINT_EVERY_MS) return;
    show(share);
    await letScreenPaint();
    paintedAt = Date.now();
  };
}

export function useSharing(): Sharing {
  const app = useApp();
  const { project, design } = useProject();
  const locale = useLocale();
  const toast = useToast();
  const task = useTask();
  const [last, setLast] = useState<Order | null>(null);
  const [share, setShare] = useState(0);

  const jobNow = async (): Promise<Job> => {
    const { language, leftOut } = app.preferences.get(PAPER_OPTIONS);
    return {
      project,
      design,
      locale: language ? createLocale(language, locale.units) : locale,
      firm: app.preferences.get(FIRM),
      book: await app.part(PriceBook).load(),
      currency: app.settings.currency,
      issuedAt: app.services.now(),
      leftOut,
    };
  };

  const deliver = async ({ kind, delivery }: Order): Promise<void> => {
    const file = await makeFile(kind, await jobNow(), paced(setShare));
    setShare(1);
    if (delivery === 'copy') {
      if (!(await setStringAsync(String(file.content)))) throw new Error('The clipboard refused the text');
      toast({ message: locale.t(shareText.copied) });
    } else if (kind === 'requestText' && delivery === 'share') await shareMessage(String(file.content));
    else if ((await shareFile(file, delivery)) && delivery !== 'share') {
      const done = delivery === 'save' ? shareText.saved : shareText.downloaded;
      toast({ message: locale.t(done, { name: fileNameOf(file) }) });
    }
  };

  return {
    send: (order) => {
      if (task.busy) return;
      setLast(order);
      setShare(0);
      task.run(() => deliver(order));
    },
    making: task.busy && last ? { kind: last.kind, share } : null,
    failed: task.failed ? last : null,
  };
}
