import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { Card } from './Card';
import { Divider } from './Divider';
import { Stack } from './layout';
import { SectionHeader } from './SectionHeader';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows, with a line between one child and the next. */
export function ListGroup({ title, children }: ListGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Stack gap="sm">
      {title ? <SectionHeader title={title} /> : null}
      <Card padding="none" gap="none" style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: spacing.md, paddingRight: spacing.md },
});
