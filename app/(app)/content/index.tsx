import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AgePicker } from '@/components/content/AgePicker';
import { AudienceHeading } from '@/components/content/AudienceHeading';
import { ContentList } from '@/components/content/ContentList';
import { ContentScreen } from '@/components/content/ContentScreen';
import { Column, SegmentedControl } from '@/components/ui';
import { useChildren } from '@/hooks/children/useChildren';
import { contentSectionSchema } from '@/hooks/content/useContentSection';

export default function ContentListScreen() {
  const { t } = useTranslation();
  const { activeChild } = useChildren();
  const section = contentSectionSchema.catch('news').parse(useLocalSearchParams().section);

  return (
    <ContentScreen title={t('content.screenTitle')}>
      <Column gap="2" paddingHorizontal="4" paddingTop="1" paddingBottom="2">
        <SegmentedControl
          options={contentSectionSchema.options.map((value) => ({
            value,
            label: t(`content.sections.${value}`),
          }))}
          value={section}
          onChange={(value) => router.setParams({ section: value })}
        />
        {section !== 'videos' && <AudienceHeading>{!activeChild && <AgePicker />}</AudienceHeading>}
      </Column>
      <ContentList key={section} section={section} />
    </ContentScreen>
  );
}
