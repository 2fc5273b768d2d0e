import { FocusedHeading } from './FocusedHeading';
import { useOnTop } from './platform/useOnTop';
import type { TextProps } from './Text';

export function ScreenTitle(props: TextProps) {
  return <FocusedHeading level={1} active={useOnTop()} {...props} />;
}
