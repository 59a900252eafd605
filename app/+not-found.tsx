import { NotFoundState } from '@/components/navigation/NotFoundState';
import { Screen, ScrollBody, StackHeader } from '@/components/ui';

export default function NotFoundScreen() {
  return (
    <Screen header={<StackHeader />}>
      <ScrollBody>
        <NotFoundState />
      </ScrollBody>
    </Screen>
  );
}
