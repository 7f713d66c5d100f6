import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import FileBox from 'lucide-react-native/icons/file-box';
import GitFork from 'lucide-react-native/icons/git-fork';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Sheet from 'lucide-react-native/icons/sheet';
import Workflow from 'lucide-react-native/icons/workflow';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactElement } from 'react';

import { ExportProjectSheet } from '@/features/backup/ExportProjectSheet';
import { useProject } from '@/features/project/ProjectContext';
import { ProjectScreen } from '@/features/project/ProjectScreen';
import { openSection } from '@/features/project/sections';
import { useLocale } from '@/features/shared/contexts';
import { commonText } from '@/i18n/text/common';
import { documentText, shareText } from '@/i18n/text/share';
import { Progress } from '@/ui/Bars';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { ListRow } from '@/ui/rows';
import { Section } from '@/ui/Section';

import { DocumentRow } from './DocumentRow';
import { PaperDetails, SectionChoice } from './PaperChoices';
import { ReportCard } from './ReportCard';
import { useSharing, type Sharing } from './useSharing';

/** In the footer, so that it is seen wherever the tap was and moves nothing under the finger. */
function Outcome({ making, failed, send }: Sharing): ReactElement {
  const { t } = useLocale();
  return (
    <Column flex={1}>
      {making && (
        <Progress
          label={t(shareText.preparing, { document: t(documentText[making.kind].title) })}
          share={making.share}
        />
      )}
      {failed && (
        <Notice
          tone="error"
          message={t(shareText.failed, { document: t(documentText[failed.kind].title) })}
          actions={[{ label: t(commonText.retry), onPress: () => send(failed) }]}
        />
      )}
    </Column>
  );
}

export function ShareScreen(): ReactElement {
  const { project, design } = useProject();
  const { t } = useLocale();
  const sharing = useSharing();
  const { send, making, failed } = sharing;
  const [exporting, setExporting] = useState(false);
  const hasNetwork = Boolean(design.network.ufh ?? design.network.radiators);
  const { edits, pricing } = project.purchasing;
  const hasPrices = pricing.labour !== null || Object.values(edits).some(({ productId }) => productId !== null);
  const hasMargin = pricing.marginPct !== 0;
  return (
    <ProjectScreen section="share" footer={(making ?? failed) && <Outcome {...sharing} />}>
      {design.missing.length > 0 && <Notice tone="missing" message={t(shareText.missingData)} />}
      <Section title={t(shareText.forClient)}>
        <ReportCard {...sharing} />
        <SectionChoice />
        {hasPrices ? (
          <DocumentRow
            kind="offer"
            icon={ReceiptText}
            send={send}
            about={hasMargin ? undefined : t(shareText.noMargin)}
          />
        ) : (
          <ListRow
            icon={ReceiptText}
            title={t(documentText.offer.title)}
            subtitle={t(shareText.noPrices)}
            onPress={() => openSection(project.id, 'offers')}
          />
        )}
      </Section>
      <Section title={t(shareText.forSite)}>
        <DocumentRow kind="fitter" icon={Wrench} send={send} />
        <DocumentRow kind="request" icon={ClipboardList} send={send} />
        <DocumentRow kind="requestText" icon={MessageSquareText} send={send} />
      </Section>
      <PaperDetails />
      <Section title={t(shareText.forOffice)}>
        <DocumentRow kind="workbook" icon={Sheet} send={send} />
        <DocumentRow kind="dxf" icon={DraftingCompass} send={send} />
        <DocumentRow kind="svg" icon={Workflow} send={send} />
        {hasNetwork && <DocumentRow kind="inp" icon={GitFork} send={send} />}
        <ListRow
          icon={FileBox}
          title={t(shareText.projectFile)}
          subtitle={t(shareText.projectFileAbout)}
          onPress={() => setExporting(true)}
        />
      </Section>
      {exporting && <ExportProjectSheet id={project.id} name={project.name} onClose={() => setExporting(false)} />}
    </ProjectScreen>
  );
}
