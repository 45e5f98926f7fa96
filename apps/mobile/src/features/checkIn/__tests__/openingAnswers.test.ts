import { A_MONDAY, aCheckIn, aTrainee, aWorkout } from '../../../../../../dev/sample';
import { openingAnswers } from '../checkInOf';

const hurtOnMonday = (...checkIns) =>
  aTrainee({ sessions: [aWorkout({ hurts: ['knee'] })], checkIns });

test('checking in again starts from today’s answers', () => {
  const trainee = aTrainee({ checkIns: [aCheckIn({ energy: 5, restrictions: ['overhead'] })] });
  expect(openingAnswers(trainee, A_MONDAY)).toMatchObject({
    energy: 5,
    restrictions: ['overhead'],
  });
});

test('the morning’s check-in opens with the knee that has hurt since', () => {
  const answers = openingAnswers(hurtOnMonday(aCheckIn({ energy: 5 })), A_MONDAY);
  expect(answers).toMatchObject({ energy: 5, pain: 1, painAreas: ['knee'] });
});

test('Wednesday’s check-in opens with Monday’s knee', () => {
  expect(openingAnswers(hurtOnMonday(), '2027-01-06').painAreas).toEqual(['knee']);
});

test('a knee that was fine on Tuesday is not asked about again', () => {
  const trainee = hurtOnMonday(aCheckIn({ date: '2027-01-05' }));
  expect(openingAnswers(trainee, '2027-01-06').painAreas).toEqual([]);
});

test('pain from more than a week ago is not asked about', () => {
  expect(openingAnswers(hurtOnMonday(), '2027-01-12').painAreas).toEqual([]);
});
