// Named, because `export *` would evaluate every module here at startup.
export { Button, IconButton } from './Button';
export { Badge, Chip } from './Chip';
export { CountUpText } from './CountUpText';
export { DateField } from './DateField';
export { DiscardGuard, useBackOverride } from './DiscardGuard';
export { Checkbox, Field, FIELD_FRAME_STYLE, type FieldProps, PickerField } from './Field';
export { FigureText } from './FigureText';
export { Gradient } from './Gradient';
export { HeaderTitle, StackHeader, TabHeader } from './headers';
export { Icon, IconBadge, type IconName } from './Icon';
export { Card, CARD_STYLE, Column, Divider, Row, TOUCH_TARGET } from './layout';
export { Legend } from './Legend';
export { ListCard, ListCardSegment, ListRow, SectionHeading } from './ListRow';
export { ErrorText, Notice } from './Notice';
export { loadNextPage, NextPageStatus, PagedList, useRefreshControl } from './PagedList';
export { ProgressBar } from './ProgressBar';
export { FormBody, Screen, ScrollBody, usePagePadding } from './Screen';
export { type Option, SegmentedControl } from './SegmentedControl';
export { ConfirmSheet, Sheet } from './Sheet';
export { ListSkeleton, Skeleton, SkeletonBlock } from './Skeleton';
export { EmptyState, MascotPortrait, QueryFallback } from './states';
export { SwitchRow } from './SwitchRow';
export { Tappable, type TappableProps } from './Tappable';
export { Overline, Text, type TextProps } from './Text';
export {
  FormTextField,
  type FormTextFieldProps,
  TextField,
  type TextFieldProps,
} from './TextField';
export { TintedImage, type TintedImageProps } from './TintedImage';
