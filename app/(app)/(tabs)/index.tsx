import { EarningSteps } from '@/components/home/EarningSteps';
import { HomeHeader } from '@/components/home/HomeHeader';
import { HomeHero } from '@/components/home/HomeHero';
import { Shortcuts } from '@/components/home/Shortcuts';
import { Screen, ScrollBody } from '@/components/ui';

export default function HomeScreen() {
  return (
    <Screen isTab header={<HomeHeader />}>
      <ScrollBody>
        <HomeHero />
        <Shortcuts />
        <EarningSteps />
      </ScrollBody>
    </Screen>
  );
}
