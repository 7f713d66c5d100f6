import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share2 from 'lucide-react-native/icons/share-2';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';

import { findProduct } from '@/core/purchasing/book';
import { mixesVatBases } from '@/core/purchasing/cost';
import type { PricedJob } from '@/core/purchasing/job';
import { fitOf } from '@/core/purchasing/ties';
import { KnownProducts } from '@/features/parts/KnownProducts';
import { useJob } from '@/features/parts/useJob';
import { useLatestProject, useProject } from '@/features/project/ProjectContext';
import { ProjectScreen } from '@/features/project/ProjectScreen';
import { openSection } from '@/features/project/sections';
import { MoneyPlate } from '@/features/purchasing/MoneyPlate';
import { openOffer } from '@/features/purchasing/offerRoute';
import { BookGate, usePriceBook } from '@/features/purchasing/useBook';
import { useLocale } from '@/features/shared/contexts';
import { coverageText, totalLabel } from '@/i18n/jobTotals';
import { rateText } from '@/i18n/money';
import { dotted } from '@/i18n/strings';
import { sectionText } from '@/i18n/text/common';
import { offersText } from '@/i18n/text/offers';
import { compareText } from '@/i18n/text/quotes';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Plate } from '@/ui/Plate';
import { SectionTitle } from '@/ui/Section';

import { BuyingPlan } from './BuyingPlan';
import { ClientPrice } from './ClientPrice';
import { JobRates } from './JobRates';
import { lineNames } from './lineNotes';
import { OrderSheet } from './OrderSheet';
import { SupplierRow } from './SupplierRow';
import { UnfinishedOfferNotice } from './unfinishedOffer';

const PricePlate = observer(function PricePlate() {
  const job = useJob(useLatestProject());
  const locale = useLocale();
  const { t } = locale;
  const { offer, plan } = job;
  if (plan.orders.length === 0)
    return <Plate label={t(offersText.clientPrice)} number={null} note={t(offersText.nothingPriced)} />;
  const note = dotted(
    coverageText(job, locale),
    job.comparison.offers.some(({ withoutRate }) => withoutRate.length > 0) && t(offersText.offersLeftOut),
    !offer.labour && t(offersText.labourLeftOut),
    ...offer.rates.map((rate) => rateText(rate, locale)),
  );
  return (
    <MoneyPlate
      label={totalLabel(offersText.clientPrice, plan, locale, !offer.labour)}
      amount={offer.total}
      note={note}
    />
  );
});

/** Whatever would make the total mislead. */
const Cautions = observer(function Cautions({ job: { plan, comparison } }: { job: PricedJob }) {
  const locale = useLocale();
  const { t } = locale;
  const { project, design } = useProject();
  const { book } = usePriceBook();
  const toParts = [{ label: t(sectionText.parts), onPress: () => openSection(project.id, 'parts') }];
  const wrong = plan.orders
    .flatMap(({ purchases }) => purchases)
    .filter(({ line }) => {
      const product = findProduct(book, line.productId);
      return product && ['undersized', 'differs'].includes(fitOf(line, product, design));
    });
  return (
    <>
      {wrong.length > 0 && (
        <Notice tone="warning" message={t(offersText.wrongProducts, { count: wrong.length })} actions={toParts} />
      )}
      {plan.orders.length > 0 && plan.unpriced.length > 0 && (
        <Notice
          tone="missing"
          message={t(offersText.noPriceFor, { names: lineNames(plan.unpriced, locale) })}
          actions={toParts}
        />
      )}
      {mixesVatBases(comparison.offers.flatMap(({ quotes }) => [...quotes.values()])) && (
        <Notice tone="note" message={t(compareText.mixedVat)} />
      )}
    </>
  );
});

const Offers = observer(function Offers() {
  const { t } = useLocale();
  const { project, edit } = useProject();
  const job = useJob(project);
  const { comparison, favoured, plan } = job;
  const [orderKey, setOrderKey] = useState<string | null>(null);
  const order = plan.orders.find(({ key }) => key === orderKey);
  const enter = { label: t(offersText.enterOffer), icon: Plus, onPress: () => openOffer(project.id) };
  const share = { icon: Share2, onPress: () => openSection(project.id, 'share') };
  const reminders = (
    <>
      <UnfinishedOfferNotice />
      <KnownProducts lines={comparison.lines} />
    </>
  );
  if (comparison.offers.length === 0) {
    return (
      <ProjectScreen section="offers">
        {reminders}
        <EmptyState icon={ReceiptText} title={t(offersText.emptyTitle)} message={t(offersText.empty)}>
          <Button kind="primary" {...enter} />
          <Button label={t(offersText.requestPrices)} {...share} />
        </EmptyState>
      </ProjectScreen>
    );
  }
  return (
    <ProjectScreen
      section="offers"
      scroll={false}
      pinned={<PricePlate />}
      footer={<Button kind="primary" fill {...enter} />}
    >
      <List
        items={comparison.offers}
        keyOf={({ key }) => key}
        row={(offer) => <SupplierRow offer={offer} comparison={comparison} projectId={project.id} />}
        header={
          <>
            {reminders}
            <SectionTitle title={t(offersText.suppliers)} />
          </>
        }
        footer={
          <>
            <JobRates job={job} />
            <Cautions job={job} />
            {plan.orders.length > 0 && <BuyingPlan {...{ comparison, favoured, plan, edit }} onOpen={setOrderKey} />}
            <ClientPrice job={job} />
            {plan.orders.length > 0 && <Button label={t(offersText.shareOffer)} {...share} />}
          </>
        }
      />
      {order && <OrderSheet order={order} onClose={() => setOrderKey(null)} />}
    </ProjectScreen>
  );
});

export function OffersScreen(): ReactElement {
  return (
    <BookGate>
      <Offers />
    </BookGate>
  );
}
