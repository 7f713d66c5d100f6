import type { ReactElement } from 'react';

import { Row } from './layout';
import { Text } from './Text';

/** Opens a run of rows inside one long list. */
export function GroupHeading({ title }: { title: string }): ReactElement {
  return (
    <Row backgroundColor="$well" paddingHorizontal="$l" paddingVertical="$s">
      <Text kind="label" colour="muted" role="heading" aria-level={2}>
        {title}
      </Text>
    </Row>
  );
}

/** A list's items with the name of its group before each run of them. */
export function withHeadings<Item extends object, Group extends string>(
  items: readonly Item[],
  groupOf: (item: Item) => Group,
): (Item | Group)[] {
  const rows: (Item | Group)[] = [];
  let current: Group | undefined;
  for (const item of items) {
    const group = groupOf(item);
    if (group !== current) rows.push(group);
    current = group;
    rows.push(item);
  }
  return rows;
}
