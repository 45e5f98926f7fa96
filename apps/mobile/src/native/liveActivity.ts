import { addUserInteractionListener, createLiveActivity } from 'expo-widgets';

import type { Glance, LiveActivity } from '../services';
import { colors, tones } from '../theme/tokens';
import { activityLayout, type ActivityProps } from './activityLayout';

function propsOf(glance: Glance): ActivityProps {
  const { card, raised, text, muted, onSolid } = colors;
  const { solid, dim } = tones[glance.type];
  return { glance, palette: { card, raised, text, muted, onSolid, solid, dim } };
}

export function createIosActivity(): LiveActivity {
  // An activity outlives the process, so the system is asked each time which ones there are.
  const activities = createLiveActivity('Session', activityLayout);

  function startIfAllowed(props: ActivityProps, staleAt?: Date) {
    try {
      activities.start(props, undefined, staleAt);
    } catch {
      // Activities are switched off, or the app is not in front. The next `show` tries again.
    }
  }

  return {
    async show(glance) {
      const props = propsOf(glance);
      // Going stale is the one way to be drawn again while the app sleeps.
      const staleAt = glance.countdown && new Date(glance.countdown.until);
      const [showing, ...spare] = activities.getInstances();
      if (showing) await showing.update(props, staleAt);
      else startIfAllowed(props, staleAt);
      for (const activity of spare) await activity.end('immediate');
    },

    async end() {
      for (const activity of activities.getInstances()) await activity.end('immediate');
    },

    onPress(receive) {
      addUserInteractionListener(({ target }) => void receive(target));
    },
  };
}
