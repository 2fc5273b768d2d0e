import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { findComparable, type Assessment } from '../../domain/assessment';
import { LatestScore } from './LatestScore';
import { MetricCards } from './MetricCards';
import { NoScoreYet } from './NoScoreYet';

export const HomeHero = memo(function HomeHero({ assessments }: { assessments: Assessment[] }) {
  const navigation = useNavigation();
  const latest = assessments.at(-1);
  if (!latest) return <NoScoreYet />;
  return (
    <>
      <LatestScore
        assessment={latest}
        onOpen={() => navigation.navigate('Results', { id: latest.id })}
      />
      <MetricCards
        assessment={latest}
        previous={findComparable(assessments, latest.id)}
        testIDPrefix="latest-"
      />
    </>
  );
});
