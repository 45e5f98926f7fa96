export const PAUSE_CAUSES = {
  illness: {
    label: 'Illness',
    icon: 'thermometer',
    comingBack: 'Your first session back will be easier.',
  },
  travel: {
    label: 'Travel',
    icon: 'airplane',
    comingBack: 'Nothing goes up in your first session back.',
  },
} as const;
