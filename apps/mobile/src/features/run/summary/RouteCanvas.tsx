import { drawRoute, formatDistance, type RouteDrawing, type RunSession } from '@plimsoll/training';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Polyline, Text as SvgText } from 'react-native-svg';

import { useAccount } from '../../../context/AppContext';
import { useSettings } from '../../../context/useRecords';
import { colors, fontFamilies, spacing, tones } from '../../../theme/tokens';
import { Notice } from '../../../ui';

const HEIGHT = 168;

/** A saved run's route, which it reads from the store. A run without one draws nothing. */
export function RouteCanvas({ session: { id, run } }: { session: RunSession }) {
  const { records } = useAccount();
  const unit = useSettings().distanceUnit;
  const [width, setWidth] = useState(0);
  const {
    data: route,
    error,
    refetch,
  } = useQuery({
    queryKey: ['route', id],
    queryFn: () => records.readRoute(id),
    enabled: run.hasRoute,
    gcTime: 0,
  });

  const { distanceKm } = run;
  const drawing = useMemo(() => {
    const canvas = { width, height: HEIGHT, padding: spacing.md };
    return route && width > 0 ? drawRoute({ ...route, distanceKm }, canvas, unit) : null;
  }, [route, width, distanceKm, unit]);

  if (!run.hasRoute || route === null) return null;
  if (error) {
    const action = { label: 'Try again', onPress: () => void refetch() };
    return <Notice kind="warning" message="The route could not be read." action={action} />;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={`Route of ${formatDistance(distanceKm, unit, 2)}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.canvas}
    >
      {drawing && <RouteLines drawing={drawing} width={width} />}
    </View>
  );
}

function RouteLines({ drawing, width }: { drawing: RouteDrawing; width: number }) {
  const { pieces, markers, start, finish } = drawing;
  return (
    <Svg width={width} height={HEIGHT}>
      <G
        fill="none"
        stroke={tones.run.solid}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {pieces.map((piece, index) => (
          <Polyline key={index} points={piece.map(({ x, y }) => `${x},${y}`).join(' ')} />
        ))}
      </G>
      {markers.map(({ x, y, distance }) => (
        <G key={distance}>
          <Circle cx={x} cy={y} r={9} fill={colors.bg} stroke={tones.run.solid} strokeWidth={1.5} />
          <SvgText
            x={x}
            y={y + 3.5}
            textAnchor="middle"
            fill={colors.text}
            fontFamily={fontFamilies.semibold}
            fontSize={10}
          >
            {distance}
          </SvgText>
        </G>
      ))}
      <Circle
        cx={start.x}
        cy={start.y}
        r={5}
        fill={colors.card}
        stroke={colors.text}
        strokeWidth={2.5}
      />
      <Circle cx={finish.x} cy={finish.y} r={5} fill={colors.text} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  canvas: { height: HEIGHT },
});
