import { DECISION_LABELS, type CalendarEntry, type Units } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, type ViewStyle } from 'react-native';

import { radii, spacing, type Ink } from '../../../theme/tokens';
import { Icon, surfaces, Text, Touchable, type IconName } from '../../../ui';
import { DECISION_ICONS } from '../../plan/DecisionBadge';
import { SESSION_ICONS } from '../../plan/planWords';
import { sessionFigure } from '../figures';

/** The grid's columns cannot widen, so its words grow little, and shrink to fit. */
export const GRID_TEXT = {
  align: 'center',
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.2,
} as const;

interface Look {
  surface: ViewStyle;
  icon?: IconName;
  iconInk?: Ink;
  text?: string;
  textInk?: Ink;
  spoken: string;
}

function lookOf({ planned: { type }, status, session }: CalendarEntry, units: Units): Look {
  const icon = SESSION_ICONS[type];
  switch (status) {
    case 'upcoming':
      return { surface: surfaces.outlined(), icon, iconInk: 'muted', spoken: 'to come' };
    case 'skipped':
      return { surface: surfaces.sunken, text: 'Skipped', textInk: 'muted', spoken: 'skipped' };
    case 'next':
      return {
        surface: surfaces.solid(type),
        icon,
        iconInk: 'onSolid',
        text: 'Next',
        textInk: 'onSolid',
        spoken: 'next',
      };
    case 'done': {
      const kind = session?.decision?.kind;
      const figure = session && sessionFigure(session, units);
      const amount = figure && `${figure.value} ${figure.unit}`;
      const inColumnUnit = figure?.unit === units.weightUnit || figure?.unit === units.distanceUnit;
      return {
        surface: surfaces.soft(kind === 'conservative' ? kind : type),
        icon: kind ? DECISION_ICONS[kind] : 'checkmark',
        iconInk: kind ?? type,
        text: inColumnUnit ? figure.value : amount,
        spoken: ['done', amount, kind && DECISION_LABELS[kind]].filter(Boolean).join(', '),
      };
    }
  }
}

interface GridCellProps {
  entry: CalendarEntry;
  units: Units;
  narrow: boolean;
}

export function GridCell({ entry, units, narrow }: GridCellProps) {
  const navigation = useNavigation();
  const { planned, session } = entry;
  const { surface, icon, iconInk, text, textInk, spoken } = lookOf(entry, units);
  return (
    <Touchable
      aria-label={`Week ${planned.week}, ${planned.title}: ${spoken}`}
      onPress={() =>
        navigation.navigate(session ? 'SessionDetail' : 'PlanDay', {
          sessionId: (session ?? planned).id,
        })
      }
      style={[styles.cell, !narrow && styles.wide, surface]}
    >
      {icon && <Icon name={icon} size={text ? 13 : 16} tone={iconInk} />}
      {text ? (
        <Text {...GRID_TEXT} variant={narrow ? 'tiny' : 'caption'} weight="semibold" tone={textInk}>
          {text}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.sm },
  wide: { flexDirection: 'row', gap: spacing.xs },
});
