import type { ProjectEdit } from '@/core/project/project';
import type { Quantity } from '@/core/units';

/** A result that the user may replace. */
export interface Overridable {
  calculated: number;
  override: number | null;
  value: number;
}

export function overridable(calculated: number, override: number | null): Overridable {
  return { calculated, override, value: override ?? calculated };
}

/** An input on one of a project's screens, which a link can land on. */
export interface FieldRef {
  screen: 'building' | 'draft' | 'rooms' | 'network' | 'plant' | 'basis';
  field: string;
  /** The flat that it belongs to, if any. */
  apartmentId?: string;
}

export type MessageParams = Record<string, Quantity | number | string>;

/** A one-tap edit that answers a finding. */
export interface Cure<Code extends string = string> {
  code: Code;
  params: MessageParams;
  apply: ProjectEdit;
}

/** Something to tell the user. A warning changes its equipment's status; a note does not. */
export interface Finding<Code extends string = string, CureCode extends string = string> {
  code: Code;
  severity: 'warning' | 'note';
  params: MessageParams;
  cures: Cure<CureCode>[];
  /** Where it is put right by hand. */
  at?: FieldRef;
}

/** An input without which a result cannot be given. */
export interface MissingInput<Code extends string = string> {
  code: Code;
  params: MessageParams;
  at: FieldRef;
}

export function cure<Code extends string>(code: Code, params: MessageParams, apply: ProjectEdit): Cure<Code> {
  return { code, params, apply };
}

export function warning<Code extends string, CureCode extends string = never>(
  code: Code,
  params: MessageParams,
  cures: Cure<CureCode>[] = [],
  at?: FieldRef,
): Finding<Code, CureCode> {
  return { code, severity: 'warning', params, cures, at };
}

export function note<Code extends string, CureCode extends string = never>(
  code: Code,
  params: MessageParams,
  cures: Cure<CureCode>[] = [],
  at?: FieldRef,
): Finding<Code, CureCode> {
  return { code, severity: 'note', params, cures, at };
}

/** Otherwise in the order given. */
export function warningsFirst<Item extends Finding>(findings: Iterable<Item>): Item[] {
  return [...findings].sort((a, b) => Number(b.severity === 'warning') - Number(a.severity === 'warning'));
}

export type Status = 'disabled' | 'missing' | 'warning' | 'ok';

export function statusOf(enabled: boolean, missing: readonly MissingInput[], findings: readonly Finding[]): Status {
  if (!enabled) return 'disabled';
  if (missing.length > 0) return 'missing';
  return findings.some(({ severity }) => severity === 'warning') ? 'warning' : 'ok';
}
