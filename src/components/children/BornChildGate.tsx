import { router, usePathname } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { JoinPrompt } from '@/components/caregivers/JoinPrompt';
import { RevokedShareNotices } from '@/components/caregivers/RevokedShareNotices';
import { getSignInHref } from '@/components/navigation/MemberGate';
import { EmptyState, ScrollBody } from '@/components/ui';
import { useServices } from '@/context/RuntimeProvider';
import { getChildDateLimits } from '@/domain/children/age';
import type { Child } from '@/domain/children/schemas';
import { getLocalDate, getLocalDayStart } from '@/domain/time/calendar';
import { useUid } from '@/hooks/auth/useSession';
import { useFamily } from '@/hooks/caregivers/useFamily';
import { useChildActions } from '@/hooks/children/useChildActions';
import { useChildren } from '@/hooks/children/useChildren';
import { useToday } from '@/hooks/common/useClock';

import { ChildrenFallback } from './ChildrenFallback';

type Feature = 'log' | 'sleep' | 'diapers' | 'growth' | 'health' | 'report' | 'records';

/** What the feature gives, and the step that unlocks it for a guest or a member without a child. */
function FeatureIntro({ feature }: { feature: Feature }) {
  const { t } = useTranslation();
  const uid = useUid();
  const pathname = usePathname();
  const action = uid
    ? { label: t('children.addFirst'), onPress: () => router.navigate('/children/new') }
    : { label: t('auth.signIn'), onPress: () => router.navigate(getSignInHref(pathname)) };

  return (
    <ScrollBody>
      <RevokedShareNotices />
      <EmptyState
        title={t(`children.features.${feature}.title`)}
        message={t(`children.features.${feature}.message`)}
        action={action}
      />
      {uid && <JoinPrompt />}
    </ScrollBody>
  );
}

function BeforeBirthState({ feature, childId }: { feature: Feature; childId: string }) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { setFirstBirthDate } = useChildActions();
  const { minBirthDate, maxBirthDate } = getChildDateLimits(useToday());
  const latestDate = new Date(getLocalDayStart(maxBirthDate));
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <ScrollBody>
      <EmptyState
        pose="sleeping"
        title={t('children.lockedTitle')}
        message={t(`children.features.${feature}.message`)}
        action={{ label: t('children.enterBirthDate'), onPress: () => setIsPickerOpen(true) }}
      />
      {isPickerOpen && (
        <DatePicker
          mode="date"
          title={t('children.birthDate')}
          value={latestDate}
          minimumDate={new Date(getLocalDayStart(minBirthDate))}
          maximumDate={latestDate}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            setFirstBirthDate(childId, getLocalDate(date));
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </ScrollBody>
  );
}

/** Only the owner can write the child, so a caregiver has no action. */
function SharedBeforeBirthState({ child }: { child: Child }) {
  const { t } = useTranslation();
  const nickname = useFamily().getOwnerNickname(child);
  return (
    <ScrollBody>
      <EmptyState
        pose="sleeping"
        title={t('children.lockedTitle')}
        message={t('caregivers.ownerEntersBirthDate', { nickname })}
      />
    </ScrollBody>
  );
}

interface BornChildGateProps {
  feature: Feature;
  children(child: Child): ReactNode;
}

/** The body of a `Screen` whose feature needs a member's active child with a birth date. */
export function BornChildGate({ feature, children }: BornChildGateProps) {
  const { activeChild, isLoaded } = useChildren();
  const { isOwner } = useFamily();

  if (!activeChild) return isLoaded ? <FeatureIntro feature={feature} /> : <ChildrenFallback />;
  if (activeChild.birthDate) return children(activeChild);
  if (!isOwner(activeChild)) return <SharedBeforeBirthState child={activeChild} />;
  return <BeforeBirthState key={activeChild.id} feature={feature} childId={activeChild.id} />;
}
