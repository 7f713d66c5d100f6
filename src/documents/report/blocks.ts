import type { Firm } from '@/core/firm';
import type { Scene } from '@/documents/diagram/primitives';
import type { WorkedStep } from '@/i18n/working';

import type { Table, Tone } from './table';

export interface Fact {
  label: string;
  value: string;
  note?: string;
  tone?: Tone;
}

export type NoticeTone = 'ok' | 'note' | 'warning' | 'missing';

export interface Bar {
  label: string;
  value: number;
  text: string;
  marked: boolean;
}

/** What a paper says, without any layout. */
export type Block =
  /** Numbered, and listed in the contents. */
  | { kind: 'chapter'; title: string }
  /** A chapter that is one drawing, on a landscape page. */
  | { kind: 'drawing'; title: string; scene: Scene }
  | { kind: 'heading'; title: string; aside?: string; tone?: Tone }
  /** One that leads in stays on the page of what follows it. */
  | { kind: 'paragraph'; text: string; tone?: Tone; leadsIn?: boolean }
  | { kind: 'bullets'; items: readonly string[] }
  | { kind: 'notice'; tone: NoticeTone; title: string; text: string }
  /** The main results, on an enamel plate as in the app. */
  | { kind: 'plate'; facts: readonly Fact[] }
  | { kind: 'facts'; facts: readonly Fact[]; across: number; onPanel?: boolean }
  | { kind: 'bars'; bars: readonly Bar[] }
  | { kind: 'working'; steps: readonly WorkedStep[] }
  | ({ kind: 'table' } & Table)
  | { kind: 'contents'; title: string }
  | { kind: 'signatures'; facts: readonly Fact[] }
  /** Closes the first page. A summary that has run over it is followed at once. */
  | { kind: 'endOfSummary' };

export interface Paper {
  /** What kind of paper it is. */
  title: string;
  project: string;
  firm: Firm;
  /** An ISO timestamp. */
  issuedAt: string;
  /** Date and revision, at the top of every page. */
  issue: string;
  /** At the foot of every page. */
  disclaimer: string;
  blocks: readonly Block[];
}

export function table(content: Table): Block {
  return { kind: 'table', ...content };
}

export function heading(title: string, aside?: string, tone?: Tone): Block {
  return { kind: 'heading', title, aside, tone };
}

export function remark(text: string): Block {
  return { kind: 'paragraph', text, tone: 'muted' };
}

export function leadIn(text: string): Block {
  return { kind: 'paragraph', text, tone: 'muted', leadsIn: true };
}

/** Leaves out what a condition has turned into false or null. */
export function present<Item>(...items: (Item | false | null | undefined | '')[]): Item[] {
  return items.filter((item): item is Item => Boolean(item));
}
