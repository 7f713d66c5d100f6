import { cure, note, warning, type Cure, type FieldRef } from '@/core/design/results';
import { MAX_LOOP_M } from '@/core/formulas/loops';
import { sumOf } from '@/core/lists';
import { memoByIdentity } from '@/core/memo';
import type { Apartment } from '@/core/project/building';
import { setting, type Project } from '@/core/project/project';
import { MAX_ROOM_TERMINALS } from '@/core/project/rooms';
import { convert, q, type Quantity, type Unit } from '@/core/units';

import { remedyCure, type Affected } from './remedies';
import type {
  EmitterCureCode,
  EmitterFinding,
  Emitters,
  FlatEmitters,
  FlatIssue,
  FlatIssueCode,
  RemedyCode,
} from './types';

interface IssueKind {
  unit: Unit;
  concerns: EmitterFinding['concerns'];
  severity: EmitterFinding['severity'];
  limit?: number;
}

/** In the order in which they are told: warnings first. */
const ISSUE_KINDS: Record<FlatIssueCode, IssueKind> = {
  roomsExceedFlat: { unit: 'm2', concerns: 'rooms', severity: 'warning' },
  roomTooManyTerminals: { unit: 'none', concerns: 'rooms', severity: 'warning', limit: MAX_ROOM_TERMINALS },
  floorShort: { unit: 'W', concerns: 'ufh', severity: 'warning' },
  radiatorWaterInvalid: { unit: 'W', concerns: 'radiators', severity: 'warning' },
  radiatorsShort: { unit: 'W', concerns: 'radiators', severity: 'warning' },
  loopTooLong: { unit: 'm', concerns: 'ufh', severity: 'warning', limit: MAX_LOOP_M },
  loopFlowLow: { unit: 'Lh', concerns: 'ufh', severity: 'warning' },
  manifoldOverfull: { unit: 'none', concerns: 'ufh', severity: 'warning' },
  circuitsUnassigned: { unit: 'none', concerns: 'ufh', severity: 'warning' },
  wallsAssumed: { unit: 'W', concerns: 'rooms', severity: 'note' },
  circuitsOutOfStep: { unit: 'm', concerns: 'ufh', severity: 'note' },
  loopDropHigh: { unit: 'kPa', concerns: 'ufh', severity: 'note' },
};

export function isWarning({ code }: FlatIssue): boolean {
  return ISSUE_KINDS[code].severity === 'warning';
}

/** All the issues of one code. */
interface Tally {
  code: FlatIssueCode;
  count: number;
  total: number;
  worst: number;
  remedies: RemedyCode[];
}

function merge(tally: Tally, more: Tally): void {
  tally.count += more.count;
  tally.total += more.total;
  if (more.worst > tally.worst) tally.worst = more.worst;
  for (let index = 0; index < more.remedies.length; index++) {
    if (!tally.remedies.includes(more.remedies[index]!)) tally.remedies.push(more.remedies[index]!);
  }
}

const emptyTally = (code: FlatIssueCode): Tally => ({ code, count: 0, total: 0, worst: 0, remedies: [] });

/** Kept with the flat's result, so that an edit elsewhere adds up a few numbers for it, not each of its rooms. */
const talliesOf = memoByIdentity((issues: readonly FlatIssue[]): Tally[] => {
  const tallies = new Map<FlatIssueCode, Tally>();
  for (const { code, amount, remedies } of issues) {
    if (!tallies.has(code)) tallies.set(code, emptyTally(code));
    merge(tallies.get(code)!, { code, count: 1, total: amount, worst: amount, remedies });
  }
  return [...tallies.values()];
});

/** A whole building's shortfall is too long a number in W. */
const readable = (value: number, unit: Unit): Quantity =>
  unit === 'W' && value >= 10_000 ? q(value / 1000, 'kW') : q(value, unit);

function findingOf(tally: Tally, first: Apartment, affected: () => Affected[]): EmitterFinding {
  const { code, count, total, worst } = tally;
  const { unit, concerns, severity, limit = 0 } = ISSUE_KINDS[code];
  const params = { count, total: readable(total, unit), worst: readable(worst, unit), limit: q(limit, unit) };
  const cures = tally.remedies.map((remedy) => remedyCure(remedy, code, affected));
  const at: FieldRef =
    code === 'radiatorWaterInvalid'
      ? { screen: 'rooms', field: 'radiatorSupplyC' }
      : { screen: 'rooms', field: code, apartmentId: first.id };
  return { code, severity, params, cures, at, concerns };
}

/** One finding for each code. `issuesOf` may narrow a flat's issues to those of one room. */
export function issueFindings(
  units: readonly Apartment[],
  flats: readonly FlatEmitters[],
  issuesOf = (flat: FlatEmitters): FlatIssue[] => flat.issues,
): EmitterFinding[] {
  const found: Partial<Record<FlatIssueCode, { tally: Tally; first: Apartment }>> = {};
  for (let index = 0; index < flats.length; index++) {
    const flat = flats[index]!;
    if (flat.issues.length === 0) continue;
    const tallies = talliesOf(issuesOf(flat));
    for (let next = 0; next < tallies.length; next++) {
      const tally = tallies[next]!;
      merge((found[tally.code] ??= { tally: emptyTally(tally.code), first: units[index]! }).tally, tally);
    }
  }
  const affected = () => flats.map((flat, index) => ({ unitId: units[index]!.id, flat, issues: issuesOf(flat) }));
  return (Object.keys(ISSUE_KINDS) as FlatIssueCode[]).flatMap((code) => {
    const entry = found[code];
    return entry ? [findingOf(entry.tally, entry.first, affected)] : [];
  });
}

const toggle = (code: EmitterCureCode, changes: Partial<Project>): Cure<EmitterCureCode> =>
  cure(code, {}, setting(changes));

export function tooManyTerminals(limit: number): EmitterFinding {
  return { ...warning('tooManyTerminals', { limit }), concerns: 'rooms' };
}

/** A floor that leaves more of the building's load than this is seldom worth laying. */
const HOPELESS_SHARE = 0.25;

function offerRadiatorsAlone(finding: EmitterFinding, flats: readonly FlatEmitters[]): EmitterFinding {
  if (finding.code !== 'floorShort') return finding;
  const short = finding.params.total as Quantity;
  const loadW = sumOf(flats, ({ load }) => load.loadW);
  if (convert(short.value, short.unit, 'W') <= loadW * HOPELESS_SHARE) return finding;
  const instead = toggle('radiatorsInstead', { ufhEnabled: false, radiatorsEnabled: true });
  return { ...finding, cures: [instead, ...finding.cures] };
}

export function buildingFindings(
  apartments: readonly Apartment[],
  { flats, basis, ufh, radiators }: Omit<Emitters, 'findings'>,
): EmitterFinding[] {
  const findings = issueFindings(apartments, flats).map((finding) => offerRadiatorsAlone(finding, flats));
  if (!basis.floor && !basis.radiators) {
    const cures = [toggle('enableFloor', { ufhEnabled: true }), toggle('enableRadiators', { radiatorsEnabled: true })];
    return [{ ...warning('noEmitters', {}, cures), concerns: 'rooms' }, ...findings];
  }
  if (!basis.floor || !basis.radiators || findings.some(({ severity }) => severity === 'warning')) {
    return findings;
  }
  const at = { screen: 'rooms', field: 'bathroomRadiators' } as const;
  if (ufh && !radiators) {
    const cures = [toggle('disableRadiators', { radiatorsEnabled: false })];
    findings.push({ ...note('radiatorsUnused', {}, cures, at), concerns: 'radiators' });
  }
  if (radiators && !ufh) {
    findings.push({ ...note('floorUnused', {}, [toggle('disableFloor', { ufhEnabled: false })], at), concerns: 'ufh' });
  }
  return findings;
}
