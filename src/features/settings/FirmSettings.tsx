import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { FIRM, LOGO_BOX, type Firm } from '@/core/firm';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '@/core/schemas';
import { useApp, useLocale } from '@/features/shared/contexts';
import { commonText } from '@/i18n/text/common';
import { firmText } from '@/i18n/text/firm';
import { IconButton } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { ListRow } from '@/ui/rows';
import { Section } from '@/ui/Section';
import { TextField } from '@/ui/TextField';
import { useToast } from '@/ui/Toast';

import { Letterhead } from './Letterhead';

export const FirmSettings = observer(function FirmSettings() {
  const { preferences } = useApp();
  const { t } = useLocale();
  const toast = useToast();
  const [logoFailed, setLogoFailed] = useState(false);
  const firm = preferences.get(FIRM);
  const change = (changes: Partial<Firm>): void => preferences.set(FIRM, { ...preferences.get(FIRM), ...changes });

  const chooseLogo = async (): Promise<void> => {
    setLogoFailed(false);
    try {
      const { pickPicture } = await import('@/platform/pickPicture');
      const logo = await pickPicture(LOGO_BOX);
      if (logo) change({ logo });
    } catch {
      setLogoFailed(true);
    }
  };
  const removeLogo = (): void => {
    const { logo } = firm;
    change({ logo: null });
    toast({ message: t(firmText.logoRemoved), action: { label: t(commonText.undo), onPress: () => change({ logo }) } });
  };
  const field = (name: Exclude<keyof Firm, 'logo'>) => ({
    label: t(firmText[name]),
    maxLength: MAX_NAME_LENGTH,
    value: firm[name] ?? '',
    onChangeText: (text: string) => change({ [name]: text }),
  });

  return (
    <>
      <Letterhead firm={firm} />
      {logoFailed && <Notice tone="error" message={t(firmText.logoFailed)} />}
      <Section>
        <ListRow
          icon={ImagePlus}
          title={t(firm.logo ? firmText.changeLogo : firmText.chooseLogo)}
          onPress={() => void chooseLogo()}
          actions={
            firm.logo && (
              <IconButton label={t(firmText.removeLogo)} icon={Trash2} colour="danger" onPress={removeLogo} />
            )
          }
        />
        <TextField {...field('name')} autoCapitalize="words" />
        <TextField {...field('engineer')} autoCapitalize="words" hint={t(firmText.engineerHint)} />
        <TextField {...field('address')} multiline />
        <TextField {...field('phone')} inputMode="tel" />
        <TextField {...field('email')} inputMode="email" autoCapitalize="none" autoCorrect={false} />
      </Section>
      <Section>
        <TextField {...field('offerTerms')} maxLength={MAX_NOTES_LENGTH} multiline hint={t(firmText.offerTermsHint)} />
      </Section>
    </>
  );
});
