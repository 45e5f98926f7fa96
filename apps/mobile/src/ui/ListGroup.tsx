import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme/tokens';
import { Divider } from './Divider';
import { Stack } from './layout';
import { SectionHeader } from './SectionHeader';
import { surfaces } from './surfaces';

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
      <View style={[styles.card, surfaces.card]}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, borderRadius: radii.lg },
});
