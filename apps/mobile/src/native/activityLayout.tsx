import {
  Button,
  HStack,
  Image,
  ProgressView,
  RoundedRectangle,
  Spacer,
  Text,
  VStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  activityBackgroundTint,
  background,
  buttonStyle,
  clipShape,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  tint,
  type ViewModifier,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { Glance, RemoteButton } from '../services';

export interface ActivityProps {
  glance: Glance;
  palette: Record<'card' | 'raised' | 'text' | 'muted' | 'onSolid' | 'solid' | 'dim', string>;
}

/**
 * Babel turns this function into a string, which the widget extension runs in a JavaScript runtime
 * of its own. So it can use only its arguments and @expo/ui, and every helper has to be inside it.
 */
export function activityLayout(
  props: ActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const { glance, palette } = props;
  const { clock, steps } = glance;
  const isRun = glance.type === 'run';

  // Stale means that the countdown ran out while the app slept.
  const ranOut = environment.isStale === true;
  const countdown = ranOut ? undefined : glance.countdown;
  const liftTimer = isRun ? undefined : countdown;
  const title = isRun && ranOut ? glance.sessionTitle : glance.title;
  const buttons = glance.buttons.filter(
    ({ kind }) => liftTimer || (kind !== 'addRest' && kind !== 'skipRest'),
  );

  const DAY_MS = 86_400_000;
  const FULL_WIDTH = 380;
  const SYMBOLS = {
    logSet: 'checkmark',
    addRest: 'goforward.plus',
    skipRest: 'forward.end.fill',
    pause: 'pause.fill',
    resume: 'play.fill',
    finish: 'flag.fill',
  } as const;

  const grow = frame({ maxWidth: FULL_WIDTH, alignment: 'leading' });
  // Text applies its modifiers twice in a widget, so it gets none that add up, such as padding.
  const type = (size: number, color: string): ViewModifier[] => [
    font({ size, weight: 'semibold' }),
    monospacedDigit(),
    foregroundStyle(color),
    lineLimit(1),
    minimumScaleFactor(0.6),
  ];
  const words = (text: string, size: number, color: string) => (
    <Text modifiers={type(size, color)}>{text}</Text>
  );
  // A timer takes all the width that it is offered.
  const atRight = (width: number) => [
    multilineTextAlignment('trailing'),
    frame({ width, alignment: 'trailing' }),
  ];
  const interval = (from: number, until: number) => ({
    lower: new Date(from),
    upper: new Date(until),
  });

  const icon = (size: number) => (
    <Image systemName={isRun ? 'figure.run' : 'dumbbell.fill'} size={size} color={palette.solid} />
  );

  const timerColor = liftTimer ? palette.solid : palette.text;
  const timer = (modifiers: ViewModifier[]) => {
    if (clock.paused) return <Text modifiers={modifiers}>{clock.reading}</Text>;
    const { from, until } = liftTimer ?? { from: clock.zeroAt, until: clock.zeroAt + DAY_MS };
    return (
      <Text timerInterval={interval(from, until)} countsDown={!!liftTimer} modifiers={modifiers} />
    );
  };

  const stat = (value: ReactElement, label: string, width: ViewModifier) => (
    <VStack key={label} alignment="leading" spacing={0} modifiers={[width]}>
      {value}
      {words(label.toUpperCase(), 11, palette.muted)}
    </VStack>
  );
  const clockLabel = clock.paused ? 'Paused' : 'Time';
  const countdownLabel = countdown?.isSet ? 'To go' : 'Rest';
  const timerStat = (width: ViewModifier) =>
    stat(timer(type(26, timerColor)), liftTimer ? countdownLabel : clockLabel, width);

  const isMain = (button: RemoteButton) => button === buttons[0];
  const inkOf = (button: RemoteButton) => (isMain(button) ? palette.onSolid : palette.text);
  const pressable = (button: RemoteButton, size: ViewModifier, face: ReactElement) => (
    <Button
      key={button.kind}
      target={button.command}
      modifiers={[buttonStyle('plain'), accessibilityLabel(button.label)]}
    >
      <HStack
        modifiers={[
          size,
          background(isMain(button) ? palette.solid : palette.raised),
          clipShape('capsule'),
        ]}
      >
        {face}
      </HStack>
    </Button>
  );
  // The main button goes last, under the thumb.
  const firstButtons = (count: number) => buttons.slice(0, count).reverse();
  const roundButtons = (count: number, size: number) =>
    firstButtons(count).map((button) =>
      pressable(
        button,
        frame({ width: size, height: size }),
        <Image systemName={SYMBOLS[button.kind]} size={size * 0.42} color={inkOf(button)} />,
      ),
    );
  const buttonRow = () => (
    <HStack spacing={8}>
      {firstButtons(3).map((button) =>
        pressable(
          button,
          frame({ maxWidth: FULL_WIDTH, minHeight: 44 }),
          words(button.label, 15, inkOf(button)),
        ),
      )}
    </HStack>
  );

  const titleAndDetail = () => (
    <VStack alignment="leading" spacing={2} modifiers={[grow]}>
      {words(title, 17, palette.text)}
      {words(glance.detail, 14, palette.muted)}
    </VStack>
  );

  const leftOfStep = (toGo: string) => (
    <HStack spacing={4}>
      {countdown ? (
        <Text
          timerInterval={interval(countdown.from, countdown.until)}
          countsDown
          modifiers={type(15, palette.solid).concat(atRight(56))}
        />
      ) : (
        words(toGo, 15, palette.solid)
      )}
      {words('to go', 15, palette.solid)}
    </HStack>
  );

  const stepProfile = ({ widths, heights, index }: NonNullable<Glance['steps']>) => (
    <HStack alignment="bottom" spacing={2}>
      {widths.map((width, at) => {
        const passedOrAhead = at < index ? palette.solid : palette.dim;
        const modifiers = [
          foregroundStyle(at === index && !ranOut ? palette.text : passedOrAhead),
          frame({ maxWidth: width * FULL_WIDTH }),
          frame({ height: 20 * (heights[at] ?? 1) }),
        ];
        return <RoundedRectangle key={at} cornerRadius={3} modifiers={modifiers} />;
      })}
    </HStack>
  );

  const card = [padding({ horizontal: 16, vertical: 14 }), activityBackgroundTint(palette.card)];

  const workoutBanner = () => (
    <VStack spacing={10} modifiers={card}>
      <HStack spacing={12}>
        {timerStat(frame({ width: 80, alignment: 'leading' }))}
        {titleAndDetail()}
      </HStack>
      {liftTimer && (
        <ProgressView
          timerInterval={interval(liftTimer.from, liftTimer.until)}
          countsDown
          modifiers={[labelsHidden(), tint(palette.solid)]}
        />
      )}
      {buttonRow()}
    </VStack>
  );

  const runBanner = () => (
    <VStack spacing={8} modifiers={card}>
      <HStack spacing={8}>
        {icon(15)}
        {words(title, 15, palette.text)}
        <Spacer />
        {glance.toGo && !ranOut && leftOfStep(glance.toGo)}
      </HStack>
      <HStack spacing={8}>
        {timerStat(grow)}
        {glance.figures?.map(({ value, label }) =>
          stat(words(value, 26, palette.text), label, grow),
        )}
        {!clock.paused && roundButtons(1, 44)}
      </HStack>
      {clock.paused ? buttonRow() : steps && stepProfile(steps)}
    </VStack>
  );

  return {
    banner: isRun ? runBanner() : workoutBanner(),
    // The watch's Smart Stack, whose smallest tile is about 150 by 70 points.
    bannerSmall: (
      <VStack
        alignment="leading"
        spacing={0}
        modifiers={[padding({ horizontal: 8, vertical: 4 }), activityBackgroundTint(palette.card)]}
      >
        {words(title, 12, palette.solid)}
        <HStack spacing={6}>
          {timer(type(24, palette.text).concat(grow))}
          {roundButtons(2, 32)}
        </HStack>
        {words(glance.detail, 12, palette.text)}
      </VStack>
    ),
    minimal: icon(14),
    compactLeading: icon(14),
    compactTrailing: timer(type(14, timerColor).concat(atRight(46))),
    expandedLeading: <HStack modifiers={[padding({ leading: 8 })]}>{icon(20)}</HStack>,
    expandedTrailing: timer(type(22, timerColor).concat(atRight(76))),
    expandedBottom: (
      <VStack spacing={8} modifiers={[padding({ horizontal: 8 })]}>
        {titleAndDetail()}
        {buttonRow()}
      </VStack>
    ),
  };
}
