import { GOAL_LABELS, LOCATION_LABELS, PROGRAM_WEEKS } from '@plimsoll/training';

import { useTrainee } from '../../context/useRecords';
import { Headline, IconTile, ListGroup, ListRow } from '../../ui';
import { FirstWeek } from '../onboarding/FirstWeek';
import { PlanNotes } from '../onboarding/PlanNotes';

const BENEFITS = [
  { icon: 'pulse', title: 'Adapts daily', subtitle: 'Sessions follow how you feel, and say why' },
  { icon: 'swap-horizontal', title: 'Pain-aware swaps', subtitle: 'Another lift when one hurts' },
  { icon: 'chatbubble-ellipses', title: 'A coach', subtitle: 'Answers from your own training' },
] as const;

function Benefits() {
  return (
    <ListGroup>
      {BENEFITS.map(({ icon, ...words }) => (
        <ListRow key={icon} accessible leading={<IconTile icon={icon} size={36} />} {...words} />
      ))}
    </ListGroup>
  );
}

export function FirstPitch() {
  const { profile, program } = useTrainee();
  const answers = [
    GOAL_LABELS[profile.goal],
    LOCATION_LABELS[profile.location],
    `${profile.weekdays.length} days`,
    `${profile.sessionMinutes} min`,
  ];
  return (
    <>
      <Headline title={`Your ${PROGRAM_WEEKS} weeks are ready`} subtitle={answers.join(' · ')} />
      <FirstWeek title="Week 1" program={program} />
      <Benefits />
      <PlanNotes notes={program.notes} />
    </>
  );
}

export function LapsedPitch() {
  return (
    <>
      <Headline
        title="Membership ended"
        subtitle="Renew to unlock Today and Coach. Your history stays in Progress, and is yours to export."
      />
      <Benefits />
    </>
  );
}
