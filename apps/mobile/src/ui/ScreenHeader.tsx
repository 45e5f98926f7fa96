import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { maxTextScale, sizes, spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { useLargeText } from './useLargeText';

interface ScreenHeaderProps {
  title: string;
  /** At the right. A string is set as a quiet caption. */
  trailing?: ReactNode;
  /** An arrow at the left, with the title centred. */
  onBack?: () => void;
  /** Like `onBack`, for a session that carries on behind the other screens. */
  onCollapse?: () => void;
  /** A cross at the right. */
  onClose?: () => void;
  /** Under the title, such as progress segments. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  trailing,
  onBack,
  onCollapse,
  onClose,
  children,
}: ScreenHeaderProps) {
  // Equal sides centre the title, but would leave large words too little room.
  const side = [styles.side, !useLargeText() && styles.equal];
  const right = (
    <>
      {typeof trailing === 'string' ? (
        <Text
          variant="caption"
          tone="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={maxTextScale.title}
          style={styles.caption}
        >
          {trailing}
        </Text>
      ) : (
        trailing
      )}
      {onClose && <IconButton icon="close" label="Close" onPress={onClose} style={styles.last} />}
    </>
  );
  return (
    <Stack gap="none" style={styles.header}>
      {onBack || onCollapse ? (
        <Row style={styles.bar}>
          <Row style={side}>
            {onBack && (
              <IconButton icon="chevron-back" label="Back" onPress={onBack} style={styles.first} />
            )}
            {onCollapse && (
              <IconButton
                icon="chevron-down"
                label="Minimise"
                onPress={onCollapse}
                style={styles.first}
              />
            )}
          </Row>
          <Text
            role="heading"
            variant="h3"
            numberOfLines={1}
            style={trailing ? styles.hemmedIn : null}
          >
            {title}
          </Text>
          <Row justify="flex-end" style={side}>
            {right}
          </Row>
        </Row>
      ) : (
        <Row style={styles.bar}>
          <Text role="heading" variant="title" grow>
            {title}
          </Text>
          {right}
        </Row>
      )}
      {children ? <Stack style={styles.below}>{children}</Stack> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.xs },
  bar: { minHeight: sizes.target, paddingHorizontal: spacing.lg },
  side: { flexGrow: 1, flexShrink: 1, minWidth: sizes.target },
  equal: { flexBasis: 0 },
  hemmedIn: { maxWidth: '42%' },
  caption: { maxWidth: '60%' },
  // The glyph, not its 44-point target, lines up with the content's edge.
  first: { marginLeft: -spacing.md },
  last: { marginRight: -spacing.md },
  below: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
