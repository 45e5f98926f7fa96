import { PROGRAM_WEEKS } from '../../model/program';
import { bodiesOf, type SyncRecord } from '../../model/records';
import { DEFAULT_SETTINGS } from '../../model/settings';

export function planEntities(
  userId: string,
  records: readonly Pick<SyncRecord, 'kind' | 'body'>[],
) {
  const [profile = null] = bodiesOf('profile', records);
  const [settings = DEFAULT_SETTINGS] = bodiesOf('settings', records);
  const [weightsOwned = null] = bodiesOf('weights', records);
  const programs = bodiesOf('program', records);

  return {
    profile: profile && {
      userId,
      ...profile,
      daysPerWeek: profile.weekdays.length,
      units: { weight: settings.weightUnit, distance: settings.distanceUnit },
    },
    settings,
    weightsOwned,
    programs: programs.map(({ sessions, ...program }) => ({
      ...program,
      userId,
      weeks: PROGRAM_WEEKS,
      status: program.id === profile?.activeProgramId ? 'active' : 'archived',
    })),
    plannedSessions: programs.flatMap(({ id: programId, sessions }) =>
      sessions.map((session) => ({ ...session, programId })),
    ),
    schedules: bodiesOf('schedule', records),
    liftPreferences: bodiesOf('liftPreference', records),
    dayChoices: bodiesOf('dayChoice', records),
  };
}
