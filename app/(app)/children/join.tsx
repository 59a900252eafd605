import { useLocalSearchParams } from 'expo-router';

import { JoinFlow } from '@/components/caregivers/JoinFlow';
import { MemberGate } from '@/components/navigation/MemberGate';

export default function JoinFamilyScreen() {
  // A link that repeats the parameter gives an array.
  const linkedText = String(useLocalSearchParams().code ?? '');
  return <MemberGate>{() => <JoinFlow key={linkedText} linkedText={linkedText} />}</MemberGate>;
}
