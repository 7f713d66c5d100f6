import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';

import type { Design } from '@/core/design/design';
import { MAX_OWN_LINES, PURCHASING_RULES } from '@/core/project/purchasing';
import { findProduct } from '@/core/purchasing/book';
import { setPlantRoomOnly, setWaste } from '@/core/purchasing/edits';
import type { Purchase } from '@/core/purchasing/offers';
import type { PartLine } from '@/core/purchasing/partLine';
import { allPartsOf } from '@/core/purchasing/parts';
import type { Product } from '@/core/purchasing/product';
import { capacitiesOf, fitOf } from '@/core/purchasing/ties';
import { useLatestProject, useProject } from '@/features/project/ProjectContext';
import { ProjectScreen } from '@/features/project/ProjectScreen';
import { openSection } from '@/features/project/sections';
import { MoneyPlate } from '@/features/purchasing/MoneyPlate';
import { openOffer } from '@/features/purchasing/offerRoute';
import { BookGate, usePriceBook } from '@/features/purchasing/useBook';
import { useCategoryWords } from '@/features/purchasing/useCategoryWords';
import { useLocale } from '@/features/shared/contexts';
import { NumberField } from '@/features/shared/NumberField';
import { coverageText, totalLabel } from '@/i18n/jobTotals';
import type { Locale } from '@/i18n/locale';
import { moneyText } from '@/i18n/money';
import { partText, productMake } from '@/i18n/parts';
import { dotted } from '@/i18n/strings';
import { sectionText } from '@/i18n/text/common';
import { offersText } from '@/i18n/text/offers';
import { partsText } from '@/i18n/text/parts';
import { Button } from '@/ui/Button';
import { ToggleRow } from '@/ui/choices';
import { DetailRow } from '@/ui/DetailRow';
import { GroupHeading, withHeadings } from '@/ui/GroupHeading';
import { List } from '@/ui/List';
import { Badge, type Tone } from '@/ui/Notice';
import { Plate } from '@/ui/Plate';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { KnownProducts } from './KnownProducts';
import { LineSheet } from './LineSheet';
import { OwnLineSheet } from './OwnLineSheet';
import { useJob } from './useJob';

type Flag = { tone: Tone; label: string };

function flagsOf(line: PartLine, product: Product | null, design: Design, { t }: Locale): Flag[] {
  if (line.struck) return [{ tone: 'disabled', label: t(partsText.struck) }];
  const flags: Flag[] = [];
  const fit = product && fitOf(line, product, design);
  if (fit === 'undersized' || fit === 'differs') flags.push({ tone: 'warning', label: t(partsText[fit]) });
  if (!product && line.productId !== null) flags.push({ tone: 'warning', label: t(partsText.productGone) });
  if (line.equipmentKey !== null && capacitiesOf(line, design).length === 0) {
    flags.push({ tone: 'missing', label: t(partsText.unsized) });
  }
  if (line.quantity !== line.calculated) {
    flags.push({ tone: 'note', label: t(partsText.designHas, { count: line.calculated }) });
  }
  return flags;
}

interface LineRowProps {
  line: PartLine;
  product: Product | null;
  /** Null where the line has no price although others have; left out while nothing is priced. */
  purchase?: Purchase | null;
  onOpen: () => void;
}

function LineRow({ line, product, purchase, onOpen }: LineRowProps): ReactElement {
  const locale = useLocale();
  const text = partText(line, locale);
  const flags = flagsOf(line, product, useProject().design, locale);
  if (purchase === null && !line.struck) flags.push({ tone: 'missing', label: locale.t(partsText.noPrice) });
  const described = dotted(
    text.figures,
    product && product.name !== text.sizedName && product.name,
    product && productMake(product),
  );
  const price = purchase && dotted(moneyText(purchase.cost, locale), purchase.quote.supplier);
  return (
    <DetailRow
      testID={`part-${line.key}`}
      mark={line.tag}
      title={text.sizedName}
      value={text.quantity}
      caption={[described, price].filter(Boolean).join('\n')}
      struck={line.struck}
      badges={flags.length > 0 && flags.map((flag) => <Badge key={flag.label} {...flag} />)}
      onPress={onOpen}
    />
  );
}

const Total = observer(function Total() {
  const job = useJob(useLatestProject());
  const locale = useLocale();
  const { t } = locale;
  if (job.plan.orders.length > 0) {
    return (
      <MoneyPlate
        label={totalLabel(offersText.youPay, job.plan, locale)}
        amount={job.plan.total}
        note={coverageText(job, locale)}
      />
    );
  }
  return (
    <Plate
      label={t(partsText.toBuy)}
      number={locale.number(job.comparison.lines.length)}
      unit={t(partsText.lineUnit)}
      note={t(job.comparison.offers.length > 0 ? offersText.nothingPriced : partsText.noPricesYet)}
    />
  );
});

const Parts = observer(function Parts() {
  const { t } = useLocale();
  const { project, design, edit } = useProject();
  const { book } = usePriceBook();
  const words = useCategoryWords();
  const job = useJob(project);
  // A piece of equipment links straight to its line.
  const { line: linkedKey = null } = useLocalSearchParams<{ line?: string }>();
  const [openKey, setOpenKey] = useState(linkedKey);
  const [adding, setAdding] = useState(false);
  const lines = allPartsOf(project, design);
  const opened = lines.find(({ key }) => key === openKey);
  const purchases = new Map(job.plan.orders.flatMap((order) => order.purchases.map((one) => [one.line.key, one])));
  const hasOffers = job.comparison.offers.length > 0;
  const { plantRoomOnly = false, wastePct } = project.purchasing;

  return (
    <ProjectScreen
      section="parts"
      scroll={false}
      pinned={<Total />}
      footer={
        <>
          <Button
            fill
            icon={Plus}
            label={t(partsText.addLine)}
            disabled={project.purchasing.ownLines.length >= MAX_OWN_LINES}
            onPress={() => setAdding(true)}
          />
          <Button
            fill
            kind="primary"
            label={t(hasOffers ? sectionText.offers : offersText.enterOffer)}
            onPress={() => (hasOffers ? openSection(project.id, 'offers') : openOffer(project.id))}
          />
        </>
      }
    >
      <List
        items={withHeadings(lines, ({ category }) => category)}
        keyOf={(row) => (typeof row === 'string' ? `:${row}` : row.key)}
        header={
          <>
            <KnownProducts lines={job.comparison.lines} />
            <Section>
              <ToggleRow
                label={t(partsText.plantRoomOnly)}
                description={plantRoomOnly ? t(partsText.plantRoomOnlyHint) : undefined}
                value={plantRoomOnly}
                onChange={(value) => edit(setPlantRoomOnly(value))}
              />
            </Section>
          </>
        }
        row={(row) =>
          typeof row === 'string' ? (
            <GroupHeading title={words[row]} />
          ) : (
            <LineRow
              line={row}
              product={findProduct(book, row.productId)}
              purchase={purchases.size > 0 ? (purchases.get(row.key) ?? null) : undefined}
              onOpen={() => setOpenKey(row.key)}
            />
          )
        }
        footer={
          <>
            {!plantRoomOnly && (
              <Section>
                <NumberField
                  label={t(partsText.waste)}
                  rule={PURCHASING_RULES.wastePct}
                  value={wastePct}
                  onChange={(value, options) => edit(setWaste(value), options)}
                />
              </Section>
            )}
            <Text kind="caption">{t(partsText.notListed)}</Text>
          </>
        }
      />
      {opened && <LineSheet line={opened} onClose={() => setOpenKey(null)} />}
      {adding && <OwnLineSheet onClose={() => setAdding(false)} />}
    </ProjectScreen>
  );
});

export function PartsScreen(): ReactElement {
  return (
    <BookGate>
      <Parts />
    </BookGate>
  );
}
