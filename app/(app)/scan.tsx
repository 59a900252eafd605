import { MemberGate } from '@/components/navigation/MemberGate';
import { ScanFlow } from '@/components/scan/ScanFlow';

export default function ScanScreen() {
  return <MemberGate>{(uid) => <ScanFlow uid={uid} />}</MemberGate>;
}
