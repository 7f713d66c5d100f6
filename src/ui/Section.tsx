import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Children, Fragment, isValidElement, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type Glyph } from './Icon';
import { Divider, Row } from './layout';
import { ListRow } from './rows';
import { Text } from './Text';
import { RADIUS, SPACE, usePalette } from './theme';

/** One element for all, which React then never renders twice. */
const HAIRLINE = <Divider />;

/** Puts a hairline between rows, also between those inside fragments. */
function ruled(children: ReactNode): ReactNode {
  return Children.toArray(children).map((child, index) => {
    const element = isValidElement<{ children?: ReactNode }>(child) ? child : null;
    return (
      <Fragment key={element?.key ?? index}>
        {index > 0 && HAIRLINE}
        {element?.type === Fragment ? ruled(element.props.children) : child}
      </Fragment>
    );
  });
}

export function SectionTitle({ title, action }: { title: string; action?: ReactNode }): ReactElement {
  return (
    <Row paddingHorizontal="$xs" justifyContent="space-between" flexWrap="wrap" rowGap={0}>
      <Text kind="figure" role="heading" aria-level={2}>
        {title}
      </Text>
      {action}
    </Row>
  );
}

export interface SectionProps {
  title?: string;
  /** A quiet button or a badge beside the title. */
  action?: ReactNode;
  footnote?: string;
  /** Rows and fields. Anything else goes inside an `Inset`. */
  children: ReactNode;
  testID?: string;
}

export function Section({ title, action, footnote, children, testID }: SectionProps): ReactElement {
  const { panel, line } = usePalette();
  return (
    <View testID={testID} style={styles.section}>
      {!!title && <SectionTitle title={title} action={action} />}
      <View style={[styles.panel, { backgroundColor: panel, borderColor: line }]}>{ruled(children)}</View>
      {!!footnote && (
        <Text kind="caption" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

export interface DisclosureProps {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  initiallyOpen?: boolean;
  /** Rows, mounted only while it is open. */
  children: ReactNode;
}

/** A row of a section that unfolds into more rows. */
export function Disclosure({ initiallyOpen = false, children, ...row }: DisclosureProps): ReactElement {
  const [open, setOpen] = useState(initiallyOpen);
  const chevron = <Icon glyph={open ? ChevronUp : ChevronDown} />;
  return (
    <View>
      <ListRow {...row} expanded={open} onPress={() => setOpen(!open)} end={chevron} />
      {open && <Divider />}
      {open && ruled(children)}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.s },
  panel: { borderWidth: 1, borderRadius: RADIUS.s, overflow: 'hidden' },
  footnote: { paddingHorizontal: SPACE.xs },
});
