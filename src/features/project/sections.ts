import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import Calculator from 'lucide-react-native/icons/calculator';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Flame from 'lucide-react-native/icons/flame';
import GitFork from 'lucide-react-native/icons/git-fork';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import LayoutPanelLeft from 'lucide-react-native/icons/layout-panel-left';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Scale from 'lucide-react-native/icons/scale';
import Share2 from 'lucide-react-native/icons/share-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Workflow from 'lucide-react-native/icons/workflow';

import type { sectionText } from '@/i18n/text/common';
import type { Glyph } from '@/ui/Icon';

export type SectionName = keyof typeof sectionText;

/** A project's screens, in the order of the work. */
export const SECTIONS: readonly { name: SectionName; route: string; icon: Glyph }[] = [
  { name: 'overview', route: '', icon: LayoutDashboard },
  { name: 'draft', route: 'draft', icon: Flame },
  { name: 'building', route: 'building', icon: Building },
  { name: 'rooms', route: 'rooms', icon: LayoutPanelLeft },
  { name: 'network', route: 'network', icon: GitFork },
  { name: 'diagram', route: 'diagram', icon: Workflow },
  { name: 'whatIf', route: 'what-if', icon: Scale },
  { name: 'parts', route: 'parts', icon: ClipboardList },
  { name: 'offers', route: 'offers', icon: ReceiptText },
  { name: 'calculations', route: 'calculations', icon: Calculator },
  { name: 'share', route: 'share', icon: Share2 },
  { name: 'basis', route: 'basis', icon: SlidersHorizontal },
];

export function sectionPath(projectId: string, name: SectionName): string {
  const { route } = SECTIONS.find((section) => section.name === name)!;
  return route ? `/project/${projectId}/${route}` : `/project/${projectId}`;
}

export function openSection(projectId: string, name: SectionName): void {
  router.push(sectionPath(projectId, name));
}
