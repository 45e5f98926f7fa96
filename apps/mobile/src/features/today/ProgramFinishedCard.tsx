import { reviewProgram } from '@plimsoll/training';
import { useNavigation } from '@react-navigation/native';

import { useTrainee } from '../../context/useRecords';
import { Button } from '../../ui';
import { ReviewSummary } from '../plan/ReviewSummary';

export function ProgramFinishedCard() {
  const review = reviewProgram(useTrainee());
  const navigation = useNavigation();
  return (
    <ReviewSummary review={review}>
      <Button
        label="See what improved"
        icon="trending-up"
        variant="outline"
        tone="accent"
        compact
        onPress={() => navigation.navigate('Review')}
      />
    </ReviewSummary>
  );
}
