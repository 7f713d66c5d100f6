import { placeName } from '@/core/data/places';
import type { DesignFinding } from '@/core/design/design';
import type { Job } from '@/documents/job';
import { findingText, missingText } from '@/i18n/findings';
import { buildingSummary } from '@/i18n/names';
import type { Phrase } from '@/i18n/phrase';
import { dotted, oneLine } from '@/i18n/strings';
import { buildingText } from '@/i18n/text/building';
import { commonText, statusText } from '@/i18n/text/common';
import { paperText } from '@/i18n/text/papers';

import { present, type Block, type Fact, type Paper } from './blocks';

/** "06.01.2027 · Rev. B" */
export function issueText({ project, locale, issuedAt }: Job): string {
  const revision = oneLine(project.revision);
  return dotted(locale.date(issuedAt), revision && locale.t(paperText.revision, { revision }));
}

export function jobFacts({ project, design, locale }: Job): Fact[] {
  const { t } = locale;
  return present<Fact>(
    project.client.trim() && { label: t(buildingText.client), value: project.client },
    { label: t(paperText.location), value: placeName(design.climate.place), note: project.address.trim() },
    { label: t(paperText.building), value: buildingSummary(project.apartments, locale) },
  );
}

/** Every paper opens with whom and what it is for. */
export function paperOf(job: Job, title: Phrase, blocks: readonly Block[]): Paper {
  const { project, firm, issuedAt, locale } = job;
  return {
    title: locale.t(title),
    project: project.name,
    firm,
    issuedAt,
    issue: issueText(job),
    disclaimer: locale.t(commonText.disclaimer),
    blocks: [{ kind: 'facts', facts: jobFacts(job), across: 3 }, ...blocks],
  };
}

export function missingNotices({ design, locale }: Job): Block[] {
  const title = locale.t(statusText.missing);
  return design.missing.map((item) => ({ kind: 'notice', tone: 'missing', title, text: missingText(item, locale) }));
}

export function openWarnings({ design }: Job): DesignFinding[] {
  return design.findings.filter(({ severity }) => severity === 'warning');
}

export const SEVERITY_TITLES = { warning: statusText.warning, note: commonText.note };

export function findingNotice(finding: DesignFinding, { locale }: Job): Block {
  const tone = finding.severity;
  return { kind: 'notice', tone, title: locale.t(SEVERITY_TITLES[tone]), text: findingText(finding, locale) };
}

export function signatures(...facts: Fact[]): Block {
  return { kind: 'signatures', facts };
}
