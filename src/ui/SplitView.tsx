import type { ReactElement, ReactNode } from 'react';

import { Column, Row, useIsTablet } from './layout';

export interface SplitViewProps {
  list: ReactNode;
  detail: ReactNode;
  /** Which of the two a phone shows. It keeps its state when a tablet turns. */
  onPhone?: 'list' | 'detail';
  listWidth?: number;
}

export function SplitView({ list, detail, onPhone = 'list', listWidth = 380 }: SplitViewProps): ReactElement {
  const tablet = useIsTablet();
  return (
    <Row flex={1} gap={0} alignItems="stretch" backgroundColor="$ground">
      {list && (tablet || onPhone === 'list') && (
        <Column width={tablet ? listWidth : '100%'} borderRightWidth={tablet ? 1 : 0} borderColor="$line">
          {list}
        </Column>
      )}
      {(tablet || onPhone === 'detail') && <Column flex={1}>{detail}</Column>}
    </Row>
  );
}
