import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';

import type { Product } from '@/core/purchasing/product';
import { supplierKey } from '@/core/purchasing/quote';
import { useProject } from '@/features/project/ProjectContext';
import { openOffer } from '@/features/purchasing/offerRoute';
import { useApp, useLocale } from '@/features/shared/contexts';
import { dotted } from '@/i18n/strings';
import { commonText } from '@/i18n/text/common';
import { offerText } from '@/i18n/text/offers';
import { unfinishedOffersKey, type Preference, type Preferences } from '@/state/preferences';
import { Notice } from '@/ui/Notice';

import type { OfferDraft, OfferRow } from './offerDraft';

/** Prices are copied from a PDF or a chat, and a phone may close the app while the user is there. */
interface UnfinishedOffer {
  /** Whose stored offer was being edited; empty for a new one. */
  supplier: string;
  draft: OfferDraft;
  /** Those that the draft's prices are for. Some are not stored yet. */
  products: Product[];
}

/** At most one for each supplier. */
export function unfinishedOffersIn(projectId: string): Preference<UnfinishedOffer[]> {
  return { key: unfinishedOffersKey(projectId), initial: [] };
}

function keep(preferences: Preferences, projectId: string, supplier: string, ...offers: UnfinishedOffer[]): void {
  const kept = unfinishedOffersIn(projectId);
  const others = preferences.get(kept).filter((other) => supplierKey(other.supplier) !== supplierKey(supplier));
  preferences.set(kept, [...others, ...offers]);
}

/** Keeps the draft on disk while there is one. Leaving the screen, saved or discarded, forgets it. */
export function useKeptOffer(supplier: string, draft: OfferDraft | null, rows: readonly OfferRow[]): void {
  const { preferences } = useApp();
  const { id } = useProject().project;
  useEffect(() => {
    if (!draft) return;
    const products = rows.map(({ product }) => product).filter((product) => draft.prices[product.id]);
    keep(preferences, id, supplier, { supplier, draft, products });
    return () => keep(preferences, id, supplier);
  }, [preferences, id, supplier, draft, rows]);
}

export const UnfinishedOfferNotice = observer(function UnfinishedOfferNotice() {
  const { t } = useLocale();
  const { preferences } = useApp();
  const { id } = useProject().project;
  return preferences.get(unfinishedOffersIn(id)).map(({ supplier, draft }) => (
    <Notice
      key={supplier}
      tone="note"
      message={dotted(t(offerText.unfinished), draft.supplier)}
      actions={[
        { label: t(commonText.delete), onPress: () => keep(preferences, id, supplier) },
        { label: t(offerText.resume), onPress: () => openOffer(id, supplier) },
      ]}
    />
  ));
});
