import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCardSegment, ListRow, Sheet, Text, usePagePadding } from '@/components/ui';

// The router evaluates a route's modules when it first opens, so only that route may import this file.
import licenses from '../../../assets/licenses.json';

type LicensedPackage = (typeof licenses.packages)[number];

function LicenseSheet({ item, onClose }: { item: LicensedPackage; onClose(): void }) {
  return (
    <Sheet title={item.name} onClose={onClose}>
      <Text variant="detail" lineHeight={1.55}>
        {item.paragraphIndexes.map((index) => licenses.paragraphs[index]).join('\n\n')}
      </Text>
    </Sheet>
  );
}

export function LicenseList() {
  const { t } = useTranslation();
  const [openPackage, setOpenPackage] = useState<LicensedPackage | null>(null);
  return (
    <>
      <FlashList
        data={licenses.packages}
        keyExtractor={(item) => item.name}
        contentContainerStyle={usePagePadding()}
        ListHeaderComponent={
          <Text color="muted" paddingBottom="3">
            {t('licenses.intro')}
          </Text>
        }
        renderItem={({ item, index }) => (
          <ListCardSegment isFirst={index === 0} isLast={index === licenses.packages.length - 1}>
            <ListRow title={item.name} detail={item.license} onPress={() => setOpenPackage(item)} />
          </ListCardSegment>
        )}
      />
      {openPackage && <LicenseSheet item={openPackage} onClose={() => setOpenPackage(null)} />}
    </>
  );
}
