import { useTranslation } from 'react-i18next';

import { Card, Field, SectionHeading, SegmentedControl } from '@/components/ui';
import { usePreferences } from '@/hooks/common/usePreferences';

const LANGUAGES = ['system', 'en', 'ja'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export function DisplaySection() {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();
  return (
    <>
      <SectionHeading>{t('settings.display')}</SectionHeading>
      <Card gap="4">
        <Field label={t('settings.language')}>
          <SegmentedControl
            options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
            value={preferences.language}
            onChange={(language) => updatePreferences({ language })}
          />
        </Field>
        <Field label={t('settings.theme')}>
          <SegmentedControl
            options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
            value={preferences.theme}
            onChange={(theme) => updatePreferences({ theme })}
          />
        </Field>
      </Card>
    </>
  );
}
