import { useLocalSearchParams } from 'expo-router';

import { PrizeDetail } from '@/components/rewards/PrizeDetail';
import { PrizeLoader } from '@/components/rewards/PrizeLoader';

export default function PrizeScreen() {
  const { prizeId } = useLocalSearchParams<{ prizeId: string }>();
  return <PrizeLoader prizeId={prizeId}>{(prize) => <PrizeDetail prize={prize} />}</PrizeLoader>;
}
