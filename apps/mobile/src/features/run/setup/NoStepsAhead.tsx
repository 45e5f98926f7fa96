import { Card, Icon, Row, Text } from '../../../ui';

export function NoStepsAhead() {
  return (
    <Card tone="run" gap="sm">
      <Row>
        <Icon name="runner" size={24} tone="run" />
        <Text variant="h2">Run as you feel</Text>
      </Row>
      <Text tone="muted">No target and no steps. It counts toward your records and your load.</Text>
    </Card>
  );
}
