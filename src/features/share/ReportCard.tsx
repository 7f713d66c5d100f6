import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/features/shared/contexts';
import { documentText, shareText } from '@/i18n/text/share';
import { Button } from '@/ui/Button';
import { Column, Inset, Row } from '@/ui/layout';
import { PALETTES } from '@/ui/palette';
import { Text } from '@/ui/Text';

import { DELIVERY_ICON, SaveButton, USUAL_DELIVERY } from './DocumentRow';
import type { Sharing } from './useSharing';

const PAPER = PALETTES.light;
const TEXT_LINE_WIDTHS = ['100%', '84%', '100%', '68%', '92%'] as const;

/** The report's first page, in miniature. */
function ReportCover(): ReactElement {
  return (
    <View aria-hidden style={styles.page}>
      <View style={styles.letterhead} />
      <View style={styles.title} />
      <View style={styles.plate}>
        <View style={styles.keyline} />
      </View>
      {TEXT_LINE_WIDTHS.map((width, index) => (
        <View key={index} style={[styles.line, { width }]} />
      ))}
    </View>
  );
}

export function ReportCard({ send, making }: Sharing): ReactElement {
  const { t } = useLocale();
  return (
    <Inset>
      <Row gap="$l">
        <ReportCover />
        <Column flex={1} gap="$xs">
          <Text kind="figure">{t(documentText.report.title)}</Text>
          <Text kind="caption">{`PDF · ${t(documentText.report.about)}`}</Text>
        </Column>
      </Row>
      <Row>
        <Button
          kind="primary"
          fill
          icon={DELIVERY_ICON}
          label={t(USUAL_DELIVERY === 'download' ? shareText.downloadReport : shareText.shareReport)}
          busy={making?.kind === 'report'}
          onPress={() => send({ kind: 'report', delivery: USUAL_DELIVERY })}
        />
        <SaveButton kind="report" send={send} />
      </Row>
    </Inset>
  );
}

const styles = StyleSheet.create({
  page: {
    width: 62,
    height: 88,
    padding: 7,
    gap: 4,
    borderWidth: 1,
    borderColor: PAPER.edge,
    backgroundColor: PAPER.panel,
  },
  letterhead: { height: 5, borderBottomWidth: 1, borderColor: PAPER.enamel },
  title: { width: '60%', height: 4, backgroundColor: PAPER.enamel },
  plate: { height: 19, padding: 2, borderRadius: 2, backgroundColor: PAPER.enamel },
  keyline: { flex: 1, borderWidth: 1, borderRadius: 1, borderColor: PAPER.brass },
  line: { height: 2, backgroundColor: PAPER.line },
});
