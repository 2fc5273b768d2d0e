import { Text, type TextProps } from './Text';

export interface HeadingProps extends TextProps {
  level?: 1 | 2 | 3;
}

export function Heading({ level = 2, ...rest }: HeadingProps) {
  return <Text variant="title" role="heading" {...{ 'aria-level': level }} {...rest} />;
}
