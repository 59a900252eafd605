import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';

import { Row, TOUCH_TARGET } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const isNarrow = useIsNarrowWindow();
  return (
    <Row role="tablist" alignItems="stretch" borderRadius="sheet" backgroundColor="surface-tint">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            isSelected={isSelected}
            onPress={() => onChange(option.value)}
            flex={1}
            minHeight={TOUCH_TARGET}
            paddingHorizontal={isNarrow ? 0 : '1'}
            justifyContent="center"
            borderRadius="sheet"
            borderWidth={3}
            borderColor="surface-tint"
            backgroundColor={isSelected ? 'primary' : 'transparent'}
          >
            <Text
              variant={isSelected ? 'detailStrong' : 'detailMedium'}
              color={isSelected ? 'on-primary' : 'muted'}
              textAlign="center"
              maxFontSizeMultiplier={isNarrow ? 1 : 1.1}
            >
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}
