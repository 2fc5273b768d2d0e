import { useEffect } from 'react';

import { announce } from './platform/assistive';
import { Text, type TextProps } from './Text';

/** Text that a screen reader says as soon as it appears. */
export function Alert({ children, ...rest }: TextProps & { children: string }) {
  useEffect(() => announce(children), [children]);
  return (
    <Text role="alert" {...rest}>
      {children}
    </Text>
  );
}
