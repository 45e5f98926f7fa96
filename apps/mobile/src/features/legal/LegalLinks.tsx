import { StyleSheet } from 'react-native';

import { useServices } from '../../context/AppContext';
import { spacing } from '../../theme/tokens';
import { Row, Text, Touchable } from '../../ui';

const PAGES = [
  { label: 'Terms', path: '/terms' },
  { label: 'Privacy', path: '/privacy' },
];

/** Opens the pages that the server hosts. */
export function LegalLinks() {
  const { device, network } = useServices();
  return (
    <Row gap="none" justify="center">
      {PAGES.map(({ label, path }) => (
        <Touchable
          key={path}
          role="link"
          onPress={() => device.openPage(network.apiUrl + path)}
          style={styles.link}
        >
          <Text variant="caption" tone="muted">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center', paddingHorizontal: spacing.md },
});
