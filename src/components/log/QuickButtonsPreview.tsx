import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui';
import { usePreferences } from '@/hooks/common/usePreferences';

import { ENTRY_BADGES, MORE_BADGE } from './entryAppearance';
import { QUICK_BUTTON_STYLE, QuickButtonBar, QuickButtonFace } from './QuickButtonBar';

export function QuickButtonsPreview() {
  const { t } = useTranslation();
  const { quickButtons } = usePreferences().preferences;
  const faces = [
    ...quickButtons.map((type) => ({ ...ENTRY_BADGES[type], label: t(`log.buttons.${type}`) })),
    { ...MORE_BADGE, label: t('log.more') },
  ];
  return (
    <Column
      accessible
      role="img"
      aria-label={t('log.quickButtons.preview', {
        names: faces.map(({ label }) => label).join(', '),
      })}
      marginBottom="2"
      paddingBottom="1.5"
      borderBottomWidth={1}
      borderColor="border"
      backgroundColor="surface"
    >
      <QuickButtonBar>
        {faces.map((face) => (
          <Column key={face.name} {...QUICK_BUTTON_STYLE}>
            <QuickButtonFace {...face} />
          </Column>
        ))}
      </QuickButtonBar>
    </Column>
  );
}
