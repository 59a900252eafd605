import { JoinPrompt } from '@/components/caregivers/JoinPrompt';
import { RevokedShareNotices } from '@/components/caregivers/RevokedShareNotices';
import { ContentHighlights } from '@/components/content/ContentHighlights';
import { DiaperStockNote } from '@/components/diapers/DiaperStockNote';
import { CareTiles } from '@/components/home/CareTiles';
import { Deferred } from '@/components/home/Deferred';
import { EarningSteps } from '@/components/home/EarningSteps';
import { ForecastCard } from '@/components/home/ForecastCard';
import { HomeHeader } from '@/components/home/HomeHeader';
import { HomeHero } from '@/components/home/HomeHero';
import { Shortcuts } from '@/components/home/Shortcuts';
import { DamagedTimerNotice } from '@/components/timer/DamagedTimerNotice';
import { GuestFeedsOffer } from '@/components/timer/GuestFeedsOffer';
import { Screen, ScrollBody } from '@/components/ui';
import { useUid } from '@/hooks/auth/useSession';
import { useChildren } from '@/hooks/children/useChildren';

export default function HomeScreen() {
  const uid = useUid();
  const { activeChild, isLoaded } = useChildren();
  const bornChildId = activeChild?.birthDate ? activeChild.id : null;
  return (
    <Screen isTab header={<HomeHeader />}>
      <ScrollBody>
        <RevokedShareNotices />
        <DamagedTimerNotice />
        <HomeHero />
        {uid && isLoaded && !activeChild && <JoinPrompt />}
        {bornChildId && <CareTiles childId={bornChildId} />}
        <Shortcuts />
        <Deferred>
          {bornChildId && <ForecastCard childId={bornChildId} />}
          <DiaperStockNote />
          <GuestFeedsOffer />
          <ContentHighlights />
          <EarningSteps />
        </Deferred>
      </ScrollBody>
    </Screen>
  );
}
