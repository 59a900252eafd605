import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Column, IconBadge, ListCard, ListRow, ScrollBody, Text } from '@/components/ui';
import { getFamilyHref } from '@/domain/caregivers/routes';
import type { Child } from '@/domain/children/schemas';
import { useFamily } from '@/hooks/caregivers/useFamily';
import { useChildText } from '@/hooks/children/useChildText';
import { useFormat } from '@/hooks/common/useFormat';

import { ChildAvatar } from './ChildAvatar';

/** What a caregiver sees in place of the owner's form. */
export function SharedChildDetails({ child }: { child: Child }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { getChildName, getAgeText } = useChildText();
  const nickname = useFamily().getOwnerNickname(child);
  const date = child.birthDate ?? child.dueDate;

  return (
    <ScrollBody>
      <Column alignItems="center" gap="1" paddingVertical="3">
        <ChildAvatar child={child} size={80} />
        <Text variant="title" textAlign="center" marginTop="2">
          {getChildName(child)}
        </Text>
        <Text color="muted">{getAgeText(child)}</Text>
      </Column>
      <ListCard>
        {date && (
          <ListRow
            title={t(child.birthDate ? 'children.birthDate' : 'children.dueDate')}
            trailing={<Text>{formatDate(date, 'full')}</Text>}
          />
        )}
        <ListRow
          title={t('caregivers.details.sex')}
          trailing={<Text>{t(`children.sexes.${child.sex}`)}</Text>}
        />
      </ListCard>
      <Text variant="detail" color="muted" paddingHorizontal="2">
        {t('caregivers.details.readOnly', { nickname })}
      </Text>
      <ListCard>
        <ListRow
          leading={<IconBadge name="account-multiple-outline" tone="primary" />}
          title={t('caregivers.title')}
          detail={t('caregivers.sharedBy', { nickname })}
          onPress={() => router.navigate(getFamilyHref(child.id))}
        />
      </ListCard>
    </ScrollBody>
  );
}
