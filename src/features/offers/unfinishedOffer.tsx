import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';

import type { Product } from '@/core/purchasing/product';
import { useProject } from '@/features/project/ProjectContext';
import { useApp, useLocale } from '@/features/shared/contexts';
import { dotted } from '@/i18n/strings';
import { commonText } from '@/i18n/text/common';
import { offerText } from '@/i18n/text/offers';
import type { Preference } from '@/state/preferences';
import { Notice } from '@/ui/Notice';

import type { OfferDraft, OfferRow } from './offerDraft';
import { openOffer } from './offerRoute';

/** Prices are copied from a PDF or a chat, and a phone may close the app while the user is there. */
export interface UnfinishedOffer {
  /** Whose stored offer was being edited; empty for a new one. */
  supplier: string;
  draft: OfferDraft;
  /** Those that the draft's prices are for. Some are not stored yet. */
  products: Product[];
}

export function unfinishedOfferIn(projectId: string): Preference<UnfinishedOffer | null> {
  return { key: `unfinishedOffer:${projectId}`, initial: null };
}

/** Keeps the draft on disk while there is one. Leaving the screen, saved or discarded, forgets it. */
export function useKeptOffer(supplier: string, draft: OfferDraft | null, rows: readonly OfferRow[]): void {
  const { preferences } = useApp();
  const { id } = useProject().project;
  useEffect(() => {
    if (!draft) return;
    const products = rows.map(({ product }) => product).filter((product) => draft.prices[product.id]);
    preferences.set(unfinishedOfferIn(id), { supplier, draft, products });
    return () => preferences.set(unfinishedOfferIn(id), null);
  }, [preferences, id, supplier, draft, rows]);
}

export const UnfinishedOfferNotice = observer(function UnfinishedOfferNotice() {
  const { t } = useLocale();
  const { preferences } = useApp();
  const { id } = useProject().project;
  const kept = preferences.get(unfinishedOfferIn(id));
  if (!kept) return null;
  return (
    <Notice
      tone="note"
      message={dotted(t(offerText.unfinished), kept.draft.supplier)}
      actions={[
        { label: t(commonText.delete), onPress: () => preferences.set(unfinishedOfferIn(id), null) },
        { label: t(offerText.resume), onPress: () => openOffer(id, kept.supplier) },
      ]}
    />
  );
});
