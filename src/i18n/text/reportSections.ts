import type { ReportSection } from '@/core/documentKinds';
import { phrase, type Phrase } from '@/i18n/phrase';

import { sectionText } from './common';

export const reportSectionNames: Record<ReportSection, Phrase> = {
  warnings: phrase('Warnings and notes', 'Uyarılar ve notlar'),
  assumptions: phrase('Assumptions and overrides', 'Kabuller ve elle girilenler'),
  loads: phrase('Heat loads', 'Isı yükleri'),
  equipment: phrase('Equipment', 'Ekipman'),
  pipes: phrase('Pipes and critical path', 'Borular ve kritik devre'),
  diagram: sectionText.diagram,
  calculations: sectionText.calculations,
  insulation: phrase('Insulation comparison', 'Yalıtım karşılaştırması'),
  parts: sectionText.parts,
  working: phrase('Formulas and working', 'Formüller ve hesap adımları'),
};
