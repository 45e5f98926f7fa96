import { canEquip, stressOverlap } from '../../catalog';
import { programSchema } from '../../model';
import { sum } from '../../units';
import {
  daysInARow,
  exerciseOf,
  idsIn,
  itemsIn,
  kmIn,
  manyProfiles,
  normalWeeksOf,
  programFor,
  runsIn,
  setsIn,
  weeksOf,
  workoutsIn,
} from './programs';

const CASES = manyProfiles(6, 2027).map((profile) => ({ profile, program: programFor(profile) }));

const MAIN_PATTERNS = ['squat', 'hinge', 'push', 'pull'];
const MOST_SETS = { beginner: 10, intermediate: 16, advanced: 20 };

/** The first profile whose program breaks the rule, among those that it `appliesTo`. */
function breaker(rule, appliesTo = (_profile) => true) {
  const cases = CASES.filter(({ profile }) => appliesTo(profile));
  if (cases.length === 0) throw new Error('The rule applies to no profile');
  return cases.find(({ profile, program }) => !rule(program, profile))?.profile;
}

const everyWeek = (rule) => (program, profile) =>
  weeksOf(program).every((week) => rule(week, profile));
const everyNormalWeek = (rule) => (program, profile) =>
  normalWeeksOf(program).every((week) => rule(week, profile));
const everyWorkout = (rule) => (program, profile) =>
  workoutsIn(program.sessions).every(({ items }) => rule(items, profile));
const everyLift = (rule) => (program, profile) =>
  itemsIn(program.sessions).every((item) => rule(item, profile));
const everyRun = (rule) => (program, profile) =>
  runsIn(program.sessions).every((run) => rule(run, profile));
const neverInARow = (clash) => (program) => !daysInARow(program).some((days) => clash(...days));

const hasNoLimitation = ({ limitations }) => limitations.length === 0;
const isNonRunner = ({ goal, weeklyRunKm }) => goal !== 'strength' && weeklyRunKm === 0;
const isRunner = ({ goal, weeklyRunKm }) => goal !== 'strength' && weeklyRunKm >= 3;
const isKeyRun = ({ runTarget }) => ['interval', 'long'].includes(runTarget?.kind);
const between = (value, least, most) => value >= least && value <= most;
const minutesOf = (runs) => sum(runs.map(({ minutes }) => minutes));

function secondsOf(items, sidesOfPerSideWork) {
  const lifts = items.map((item) => {
    const work =
      (item.seconds ?? item.reps * 4) * (exerciseOf(item).perSide ? sidesOfPerSideWork : 1);
    return item.sets * work + (item.sets - 1) * item.restSec + 60;
  });
  return 180 + sum(lifts);
}

describe('1. The calendar', () => {
  test('I train on exactly my weekdays, once a day, for eight weeks', () => {
    const rule = ({ sessions }, { weekdays }) =>
      sessions.map(({ weekday }) => weekday).join() === Array(8).fill(weekdays).join();
    expect(breaker(rule)).toBeUndefined();
  });

  test('the same answers, ticked in any order, give the same plan', () => {
    const rule = (program, profile) => {
      const weekdays = [...profile.weekdays].reverse();
      const equipment = [...profile.equipment].reverse();
      return (
        JSON.stringify(programFor({ ...profile, weekdays, equipment })) === JSON.stringify(program)
      );
    };
    expect(breaker(rule, ({ goal }) => goal === 'hybrid')).toBeUndefined();
  });

  test('every program can be saved and synced', () => {
    expect(breaker((program) => programSchema.safeParse(program).success)).toBeUndefined();
  });
});

describe('2. Equipment and limitations', () => {
  test('no lift needs equipment that I lack', () => {
    const rule = everyLift((item, { equipment }) => canEquip(exerciseOf(item), equipment));
    expect(breaker(rule)).toBeUndefined();
  });

  test('no lift stresses one of my limitations', () => {
    const rule = everyLift(
      (item, { limitations }) => stressOverlap(exerciseOf(item), limitations).length === 0,
    );
    expect(breaker(rule)).toBeUndefined();
  });

  test('no workout is empty or repeats a lift', () => {
    const rule = everyWorkout(
      (items) => items.length > 0 && new Set(items.map(exerciseOf)).size === items.length,
    );
    expect(breaker(rule)).toBeUndefined();
  });

  test('a dropped pattern has a note that names what it spares', () => {
    const rule = ({ sessions, notes }) =>
      setsIn(sessions) === 0 ||
      MAIN_PATTERNS.filter((pattern) => setsIn(sessions, pattern) === 0).every((pattern) =>
        notes.some((note) => new RegExp(`^${pattern} .* spare your \\w`, 'i').test(note)),
      );
    expect(breaker(rule)).toBeUndefined();
  });
});

describe('3. Time', () => {
  test('a workout fits my session, with both sides of per-side work', () => {
    const rule = everyWorkout(
      (items, { sessionMinutes }) => secondsOf(items, 2) <= sessionMinutes * 60,
    );
    expect(breaker(rule)).toBeUndefined();
  });

  test('a workout fills 70% of my session, unless its patterns are all at their weekly most', () => {
    const rule = everyNormalWeek((week, { sessionMinutes, experience }) => {
      const short = workoutsIn(week).filter(
        ({ items }) => secondsOf(items, 1) < sessionMinutes * 42,
      );
      return MAIN_PATTERNS.every(
        (pattern) =>
          setsIn(short, pattern) === 0 || setsIn(week, pattern) === MOST_SETS[experience],
      );
    });
    expect(breaker(rule, hasNoLimitation)).toBeUndefined();
  });

  test('a run takes at least 15 minutes, and no more than I have', () => {
    const rule = everyRun(({ kind, minutes }, { sessionMinutes, longRunMinutes = 0 }) =>
      between(minutes, 15, Math.max(sessionMinutes, kind === 'long' ? longRunMinutes : 0)),
    );
    expect(breaker(rule)).toBeUndefined();
  });
});

describe('4. The mix', () => {
  const liftsAndRuns = everyWeek((week) => workoutsIn(week).length > 0 && runsIn(week).length > 0);

  test('a hybrid week has both lifting and running', () => {
    expect(breaker(liftsAndRuns, ({ goal }) => goal === 'hybrid')).toBeUndefined();
  });

  test('a running week of four or more days has a lifting day', () => {
    const runsFourDays = ({ goal, weekdays }) => goal === 'running' && weekdays.length >= 4;
    expect(breaker(liftsAndRuns, runsFourDays)).toBeUndefined();
  });
});

describe('5. Balance', () => {
  test('a lifting week has a squat, a hinge, a push and a pull', () => {
    const rule = everyWeek(
      (week) => setsIn(week) === 0 || MAIN_PATTERNS.every((pattern) => setsIn(week, pattern) > 0),
    );
    expect(breaker(rule, hasNoLimitation)).toBeUndefined();
  });

  test('I pull 0.75 to 1.5 sets for each set that I push', () => {
    const rule = everyWeek(
      (week) =>
        setsIn(week, 'push') === 0 ||
        between(setsIn(week, 'pull') / setsIn(week, 'push'), 0.75, 1.5),
    );
    expect(breaker(rule)).toBeUndefined();
  });
});

describe('6. Weekly sets', () => {
  test('a pattern gets at least 4 sets, or 2 with one lifting day or 20 minutes', () => {
    const rule = everyNormalWeek((week, { sessionMinutes }) => {
      const days = workoutsIn(week).length;
      const least = days === 1 || sessionMinutes === 20 ? 2 : 4;
      return days === 0 || MAIN_PATTERNS.every((pattern) => setsIn(week, pattern) >= least);
    });
    expect(breaker(rule, hasNoLimitation)).toBeUndefined();
  });

  test('a pattern gets at most 10, 16 or 20 sets, by experience', () => {
    const rule = everyWeek((week, { experience }) =>
      MAIN_PATTERNS.every((pattern) => setsIn(week, pattern) <= MOST_SETS[experience]),
    );
    expect(breaker(rule)).toBeUndefined();
  });
});

describe('7. Sets, reps and order', () => {
  test('a beginner does 1 to 3 sets of 8 to 12, or a hold as long', () => {
    const rule = everyLift(
      ({ sets, reps, seconds }) => between(sets, 1, 3) && between(reps || seconds / 4, 8, 12),
    );
    expect(breaker(rule, ({ experience }) => experience === 'beginner')).toBeUndefined();
  });

  test('a compound lift has 3 to 12 reps', () => {
    const rule = everyLift((item) => !exerciseOf(item).compound || between(item.reps, 3, 12));
    expect(breaker(rule)).toBeUndefined();
  });

  test('compound lifts come first and core comes last', () => {
    const rule = everyWorkout((items) => {
      const kinds = items.map(exerciseOf).map(({ compound, pattern }) => {
        if (compound) return 'compound';
        return pattern === 'core' ? 'core' : 'other';
      });
      return /^(compound)*(other)*(core)*$/.test(kinds.join(''));
    });
    expect(breaker(rule)).toBeUndefined();
  });
});

describe('8. Rest', () => {
  test('I rest 180 s after 6 reps or fewer, 120 s after other barbell lifts, and 60 s otherwise', () => {
    const rule = everyLift((item) => {
      const { resistance } = exerciseOf(item);
      if (between(item.reps, 1, 6)) return item.restSec >= 180;
      return item.restSec >= (resistance === 'barbell' ? 120 : 60);
    });
    expect(breaker(rule)).toBeUndefined();
  });
});

describe('9. Spacing of lifts', () => {
  test('I never train a main pattern two days in a row', () => {
    const rule = neverInARow((first, next) =>
      MAIN_PATTERNS.some((pattern) => setsIn([first], pattern) > 0 && setsIn([next], pattern) > 0),
    );
    expect(breaker(rule)).toBeUndefined();
  });

  test('every lift comes round again each week', () => {
    const rule = (program) =>
      new Set(weeksOf(program).map((week) => idsIn(week).join())).size === 1;
    expect(breaker(rule)).toBeUndefined();
  });
});

describe('10. Spacing of key runs', () => {
  test('five or more leg sets never come the day before a key run', () => {
    const rule = neverInARow(
      (first, next) => setsIn([first], 'squat') + setsIn([first], 'hinge') >= 5 && isKeyRun(next),
    );
    expect(breaker(rule)).toBeUndefined();
  });

  test('key runs never fall on days in a row', () => {
    const rule = neverInARow((first, next) => isKeyRun(first) && isKeyRun(next));
    expect(breaker(rule)).toBeUndefined();
  });
});

describe('11. Easy running', () => {
  test('intervals take at most a fifth of my running minutes, warm-up included', () => {
    const rule = everyWeek((week) => {
      const runs = runsIn(week);
      return minutesOf(runs.filter(({ kind }) => kind === 'interval')) * 5 <= minutesOf(runs);
    });
    expect(breaker(rule)).toBeUndefined();
  });

  test('strides and surges take at most a fifth of an easy run', () => {
    const rule = everyRun(
      ({ kind, intervals, distanceKm }) =>
        kind !== 'easy' ||
        !intervals ||
        (intervals.count * intervals.fastM * 5) / 1000 <= distanceKm,
    );
    expect(breaker(rule)).toBeUndefined();
  });

  const nothingFast = everyRun(({ kind, intervals }) => kind !== 'interval' && !intervals);

  test('a non-runner gets nothing fast', () => {
    expect(breaker(nothingFast, isNonRunner)).toBeUndefined();
  });

  test('a hip, knee or ankle limitation gets nothing fast', () => {
    const hasLegLimitation = ({ limitations }) =>
      ['hip', 'knee', 'ankle'].some((area) => limitations.includes(area));
    expect(breaker(nothingFast, hasLegLimitation)).toBeUndefined();
  });
});

describe('12. Growth in running', () => {
  const growsGently = (measure) => (program) =>
    normalWeeksOf(program)
      .map(measure)
      .every((km, index, all) => index === 0 || between(km / all[index - 1], 1, 1.1));

  test('week 1 is no more than I run now', () => {
    const rule = (program, { weeklyRunKm }) => kmIn(weeksOf(program)[0]) <= weeklyRunKm;
    expect(breaker(rule)).toBeUndefined();
  });

  test('no week passes 110% of the last normal one', () => {
    expect(breaker(growsGently(kmIn), isRunner)).toBeUndefined();
  });

  test('no run passes 110% of my longest so far', () => {
    const longestIn = (week) => Math.max(...runsIn(week).map(({ distanceKm }) => distanceKm));
    expect(breaker(growsGently(longestIn), isRunner)).toBeUndefined();
  });
});

describe('13. Non-runners', () => {
  test('I jog on at most three days', () => {
    expect(
      breaker(
        everyWeek((week) => runsIn(week).length <= 3),
        isNonRunner,
      ),
    ).toBeUndefined();
  });

  test('I never jog two days in a row', () => {
    const rule = neverInARow((first, next) => first.type === 'run' && next.type === 'run');
    expect(breaker(rule, isNonRunner)).toBeUndefined();
  });

  test('I start with 60 s jogs and 90 s walks', () => {
    const rule = (program) =>
      runsIn(weeksOf(program)[0]).every(
        ({ runWalk }) => runWalk.jogSec === 60 && runWalk.walkSec === 90,
      );
    expect(breaker(rule, isNonRunner)).toBeUndefined();
  });
});

describe('14. The light week', () => {
  const week4Against3 = (rule) => (program) => rule(weeksOf(program)[3], weeksOf(program)[2]);

  test('week 4 has 25 to 50% fewer sets', () => {
    const rule = week4Against3((light, normal) =>
      between(setsIn(light), setsIn(normal) * 0.5, setsIn(normal) * 0.75),
    );
    expect(breaker(rule)).toBeUndefined();
  });

  test('week 4 has 20 to 30% less running', () => {
    const runningIn = (week) => kmIn(week) || minutesOf(runsIn(week));
    const rule = week4Against3((light, normal) =>
      between(runningIn(light), runningIn(normal) * 0.7, runningIn(normal) * 0.8),
    );
    expect(breaker(rule)).toBeUndefined();
  });

  test('week 4 keeps the reps of week 3, so no load rises', () => {
    const repsIn = (week) =>
      itemsIn(week)
        .map(({ reps }) => reps)
        .join();
    expect(
      breaker(week4Against3((light, normal) => repsIn(light) === repsIn(normal))),
    ).toBeUndefined();
  });
});
