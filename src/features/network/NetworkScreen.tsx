import GitFork from 'lucide-react-native/icons/git-fork';
import { useState, type ReactElement } from 'react';

import { designOf } from '@/core/design/design';
import { criticalPath } from '@/core/design/network/criticalPath';
import type { Segment } from '@/core/design/network/detail';
import { CIRCUIT_KEYS, type CircuitKey } from '@/core/design/network/types';
import { memoByIdentity } from '@/core/memo';
import { q } from '@/core/units';
import { Findings } from '@/features/project/Findings';
import { useLatestProject, useProject } from '@/features/project/ProjectContext';
import { ProjectScreen } from '@/features/project/ProjectScreen';
import { openSection } from '@/features/project/sections';
import { useLocale } from '@/features/shared/contexts';
import { useLinkTarget } from '@/features/shared/fieldLinks';
import { unitName } from '@/i18n/names';
import { terminalName } from '@/i18n/network';
import { commonText, sectionText, statusText } from '@/i18n/text/common';
import { networkCircuitNames, networkText } from '@/i18n/text/network';
import { Button } from '@/ui/Button';
import { Segmented } from '@/ui/choices';
import { EmptyState } from '@/ui/EmptyState';
import { Plate } from '@/ui/Plate';

import { BalancingView } from './BalancingView';
import { FlatSheet } from './FlatSettings';
import { NetworkAssumptions } from './NetworkAssumptions';
import { PathView } from './PathView';
import { RiserView } from './RiserView';
import { SegmentSheet } from './SegmentSheet';

const TABS = {
  risers: networkText.risersTab,
  path: networkText.pathTab,
  balancing: networkText.balancingTab,
  assumptions: commonText.assumptions,
};
type Tab = keyof typeof TABS;

const VIEWS = { risers: RiserView, path: PathView, balancing: BalancingView };

const pathOf = memoByIdentity(criticalPath);

function CircuitPlate({ circuitKey }: { circuitKey: CircuitKey }): ReactElement | null {
  const circuit = designOf(useLatestProject()).network[circuitKey];
  const locale = useLocale();
  const { t, quantity } = locale;
  if (!circuit) return null;
  const { solution, criticalFlat } = circuit;
  const flat = unitName(solution.apartments[criticalFlat]!, locale);
  return (
    <Plate
      label={t(networkText.plate, { circuit: t(networkCircuitNames[circuit.key]) })}
      {...locale.parts(q(circuit.dropKpa, 'kPa'))}
      note={`${flat} · ${terminalName(solution, criticalFlat, pathOf(solution).terminal.terminal, locale)}`}
      figures={[
        { label: t(networkText.flow), value: quantity(q(circuit.flowM3h, 'm3h')) },
        { label: t(networkText.main), value: circuit.mainSize.label },
        { label: t(networkText.pipeWater), value: locale.unconverted(q(circuit.volumeL, 'L'), 0) },
      ]}
    />
  );
}

function NoTerminals({ projectId }: { projectId: string }): ReactElement {
  const { t } = useLocale();
  return (
    <EmptyState icon={GitFork} title={t(networkText.noTerminals)} message={t(networkText.noTerminalsHelp)}>
      <Button kind="primary" label={t(sectionText.rooms)} onPress={() => openSection(projectId, 'rooms')} />
    </EmptyState>
  );
}

export function NetworkScreen(): ReactElement {
  const { project, design } = useProject();
  const { t } = useLocale();
  const { field } = useLinkTarget();
  const linkedCircuit = CIRCUIT_KEYS.find((key) => key === field);
  const linkedTab = linkedCircuit ? 'path' : field === undefined ? 'risers' : 'assumptions';
  const [tab, setTab] = useState<Tab>(linkedTab);
  const [wanted, setWanted] = useState<CircuitKey>(linkedCircuit ?? 'ufh');
  const [segment, setSegment] = useState<Segment | null>(null);
  const [flat, setFlat] = useState<number | null>(null);
  const { network } = design;
  const circuit = network[wanted] ?? network.ufh ?? network.radiators;

  if (!circuit) {
    return (
      <ProjectScreen section="network">
        <NoTerminals projectId={project.id} />
        <NetworkAssumptions />
      </ProjectScreen>
    );
  }

  const circuitLabel = (key: CircuitKey): string => {
    const warns = network[key]?.findings.some(({ severity }) => severity === 'warning');
    return t(networkCircuitNames[key]) + (warns ? ` · ${t(statusText.warning)}` : '');
  };
  const header = (
    <>
      {network.ufh && network.radiators && (
        <Segmented
          label={t(networkText.circuit)}
          options={CIRCUIT_KEYS.map((value) => ({ value, label: circuitLabel(value) }))}
          value={circuit.key}
          onChange={setWanted}
        />
      )}
      <Findings findings={circuit.findings} here="network" />
    </>
  );
  const tabs = (Object.keys(TABS) as Tab[]).map((value) => ({ value, label: t(TABS[value]) }));
  const View = tab === 'assumptions' ? null : VIEWS[tab];
  return (
    <ProjectScreen
      section="network"
      scroll={!View}
      pinned={
        <>
          <CircuitPlate circuitKey={circuit.key} />
          <Segmented label={t(networkText.view)} options={tabs} value={tab} onChange={setTab} />
        </>
      }
    >
      {View ? (
        <View
          circuit={circuit}
          path={pathOf(circuit.solution)}
          header={header}
          onSegment={setSegment}
          onFlat={setFlat}
        />
      ) : (
        <>
          {header}
          <NetworkAssumptions />
        </>
      )}
      {segment && <SegmentSheet solution={circuit.solution} opened={segment} onClose={() => setSegment(null)} />}
      {flat !== null && <FlatSheet solution={circuit.solution} flat={flat} onClose={() => setFlat(null)} />}
    </ProjectScreen>
  );
}
