import { StyleSheet } from 'react-native';

import type { Plan } from '../../services';
import { spacing } from '../../theme/tokens';
import { ChoiceTile, Icon, Quantity, Row, Text } from '../../ui';
import { billedAmount, formatPrice, percentSaved, PLAN_NAMES } from './prices';

interface PlanPickerProps {
  plans: readonly Plan[];
  chosen: Plan;
  disabled: boolean;
  onChoose: (plan: Plan) => void;
}

export function PlanPicker({ plans, chosen, disabled, onChoose }: PlanPickerProps) {
  return (
    <Row align="stretch" role="radiogroup" aria-label="Plans">
      {plans.map((plan) => {
        const selected = plan.id === chosen.id;
        const saved = percentSaved(plan, plans);
        return (
          <ChoiceTile
            key={plan.id}
            label={`${PLAN_NAMES[plan.period]}, ${billedAmount(plan)}`}
            selected={selected}
            disabled={disabled && !selected}
            onPress={() => onChoose(plan)}
            style={styles.tile}
          >
            <Row gap="xs">
              <Row grow wrap gap="xs" align="baseline">
                <Text weight="semibold">{PLAN_NAMES[plan.period]}</Text>
                {saved > 0 && (
                  <Text variant="tiny" weight="semibold" tone="accent">
                    Save {saved}%
                  </Text>
                )}
              </Row>
              <Icon
                name={selected ? 'checkmark-circle' : 'ellipse-outline'}
                tone={selected ? 'accent' : 'muted'}
              />
            </Row>
            <Quantity value={formatPrice(plan.price, plan.currency)} unit={`a ${plan.period}`} />
          </ChoiceTile>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'stretch', gap: spacing.xxs, paddingHorizontal: spacing.md },
});
