import { CareTiles } from '@/components/home/CareTiles';
import { EarningSteps } from '@/components/home/EarningSteps';
import { HomeHeader } from '@/components/home/HomeHeader';
import { HomeHero } from '@/components/home/HomeHero';
import { Shortcuts } from '@/components/home/Shortcuts';
import { GuestFeedsOffer } from '@/components/timer/GuestFeedsOffer';
import { Screen, ScrollBody } from '@/components/ui';
import { useChildren } from '@/hooks/children/useChildren';

export default function HomeScreen() {
  const { activeChild } = useChildren();
  return (
    <Screen isTab header={<HomeHeader />}>
      <ScrollBody>
        <HomeHero />
        {activeChild?.birthDate ? <CareTiles childId={activeChild.id} /> : null}
        <Shortcuts />
        <GuestFeedsOffer />
        <EarningSteps />
      </ScrollBody>
    </Screen>
  );
}
