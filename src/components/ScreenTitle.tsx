import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import type { HostInstance } from 'react-native';

import { Heading } from './Heading';
import { afterPaint } from './platform/afterPaint';
import { moveFocusTo } from './platform/assistive';
import type { TextProps } from './Text';

/** Takes the focus whenever its screen comes to the top, so that reading starts here. */
export function ScreenTitle(props: TextProps) {
  const title = useRef<HostInstance>(null);
  const navigation = use(NavigationContext);
  useEffect(
    () =>
      navigation?.addListener('focus', () => {
        afterPaint(() => title.current && moveFocusTo(title.current));
      }),
    [navigation],
  );
  return <Heading level={1} ref={title} {...props} />;
}
