import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { Firm, Logo } from '@/core/firm';
import { useLocale } from '@/features/shared/contexts';
import { dotted } from '@/i18n/strings';
import { firmText } from '@/i18n/text/firm';
import { PALETTES } from '@/ui/palette';
import { Text } from '@/ui/Text';
import { RADIUS, SPACE } from '@/ui/theme';

/** Paper is white in the dark too. */
const PAPER = PALETTES.light;

const LOGO_PLACE = { width: 110, height: 48 };

function LogoImage({ logo }: { logo: Logo }): ReactElement {
  const scale = Math.min(LOGO_PLACE.width / logo.width, LOGO_PLACE.height / logo.height);
  return (
    <Image
      aria-label={useLocale().t(firmText.logo)}
      source={{ uri: `data:image/png;base64,${logo.base64}` }}
      style={{ width: logo.width * scale, height: logo.height * scale }}
    />
  );
}

/** The top of a paper, as it will be printed. */
export function Letterhead({ firm }: { firm: Firm }): ReactElement {
  const { t } = useLocale();
  const align = firm.logo ? 'right' : undefined;
  const lines = [firm.address, dotted(firm.phone, firm.email)].filter(Boolean);
  return (
    <View style={styles.paper}>
      <View style={styles.head}>
        {firm.logo && <LogoImage logo={firm.logo} />}
        <View style={styles.words}>
          <Text kind="figure" align={align} style={{ color: firm.name ? PAPER.enamel : PAPER.muted }}>
            {firm.name || t(firmText.yourFirm)}
          </Text>
          {lines.map((line, index) => (
            <Text key={index} kind="caption" align={align} style={{ color: PAPER.muted }}>
              {line}
            </Text>
          ))}
        </View>
      </View>
      <View style={styles.rule} />
      <View style={styles.keyline} />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    backgroundColor: PAPER.panel,
    borderColor: PAPER.line,
    borderWidth: 1,
    borderRadius: RADIUS.s,
    padding: SPACE.l,
  },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, minHeight: LOGO_PLACE.height },
  words: { flex: 1 },
  rule: { height: 2, marginTop: SPACE.m, backgroundColor: PAPER.enamel },
  keyline: { height: 1, marginTop: 2, backgroundColor: PAPER.brass },
});
