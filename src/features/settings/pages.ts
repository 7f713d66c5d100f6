import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Languages from 'lucide-react-native/icons/languages';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ComponentType } from 'react';

import { DataSettings } from '@/features/backup/DataSettings';
import type { Phrase } from '@/i18n/phrase';
import { commonText } from '@/i18n/text/common';
import { firmText } from '@/i18n/text/firm';
import { settingsText } from '@/i18n/text/settings';
import { dataText } from '@/i18n/text/shell';
import type { Glyph } from '@/ui/Icon';

import { BasisSettings } from './BasisSettings';
import { Disclaimer } from './Disclaimer';
import { FirmSettings } from './FirmSettings';
import { GeneralSettings } from './GeneralSettings';

export interface SettingsPage {
  name: string;
  title: Phrase;
  hint: Phrase;
  icon: Glyph;
  /** The page's sections, without a screen around them. */
  Content: ComponentType;
}

export const SETTINGS_PAGES: readonly SettingsPage[] = [
  {
    name: 'general',
    title: settingsText.general,
    hint: settingsText.generalHint,
    icon: Languages,
    Content: GeneralSettings,
  },
  { name: 'firm', title: firmText.title, hint: firmText.hint, icon: Stamp, Content: FirmSettings },
  {
    name: 'basis',
    title: settingsText.basis,
    hint: settingsText.basisHint,
    icon: SlidersHorizontal,
    Content: BasisSettings,
  },
  { name: 'data', title: dataText.title, hint: dataText.hint, icon: DatabaseBackup, Content: DataSettings },
  {
    name: 'disclaimer',
    title: commonText.disclaimerTitle,
    hint: settingsText.disclaimerHint,
    icon: ShieldAlert,
    Content: Disclaimer,
  },
];
