import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Chip, Column, Overline, PickerField, Row, Sheet } from '@/components/ui';
import { PREFECTURE_CODES } from '@/domain/accounts/schemas';
import { usePrefectureName } from '@/hooks/common/usePrefectureName';
import { useValidationText } from '@/hooks/common/useValidationText';

/** JIS codes run from north to south, so each region is one range. */
const REGIONS = [
  { name: 'hokkaidoTohoku', codes: PREFECTURE_CODES.slice(0, 7) },
  { name: 'kanto', codes: PREFECTURE_CODES.slice(7, 14) },
  { name: 'chubu', codes: PREFECTURE_CODES.slice(14, 23) },
  { name: 'kinki', codes: PREFECTURE_CODES.slice(23, 30) },
  { name: 'chugokuShikoku', codes: PREFECTURE_CODES.slice(30, 39) },
  { name: 'kyushuOkinawa', codes: PREFECTURE_CODES.slice(39) },
] as const;

/** Bound to `prefecture` of the enclosing `FormProvider`. */
export function PrefectureField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController<{ prefecture: string }>({ name: 'prefecture' });
  const [isOpen, setIsOpen] = useState(false);
  const getPrefectureName = usePrefectureName();

  return (
    <>
      <PickerField
        label={t('auth.prefecture')}
        icon="chevron-down"
        valueText={field.value ? getPrefectureName(field.value) : null}
        placeholder={t('common.choose')}
        errorMessage={useValidationText(fieldState.error)}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <Sheet title={t('auth.prefecture')} onClose={() => setIsOpen(false)}>
          {REGIONS.map((region) => (
            <Column key={region.name}>
              <Overline>{t(`auth.regions.${region.name}`)}</Overline>
              <Row flexWrap="wrap" columnGap="2">
                {region.codes.map((code) => (
                  <Chip
                    key={code}
                    label={getPrefectureName(code)}
                    isChecked={code === field.value}
                    onPress={() => {
                      field.onChange(code);
                      setIsOpen(false);
                    }}
                  />
                ))}
              </Row>
            </Column>
          ))}
        </Sheet>
      )}
    </>
  );
}
