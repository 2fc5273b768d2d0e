import { useEffect, useRef } from 'react';
import type { HostInstance } from 'react-native';

import { Heading, type HeadingProps } from './Heading';
import { afterPaint } from './platform/afterPaint';
import { moveFocusTo } from './platform/assistive';

/** Takes the focus each time it becomes active, so that reading starts here. */
export function FocusedHeading({ active = true, ...rest }: HeadingProps & { active?: boolean }) {
  const heading = useRef<HostInstance>(null);
  useEffect(() => {
    if (active) return afterPaint(() => heading.current && moveFocusTo(heading.current));
  }, [active]);
  return <Heading ref={heading} {...rest} />;
}
