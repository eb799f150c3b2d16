import { radius, space } from '@careslot/core/tokens';
import { Children, type JSX, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Heading, Quiet } from './text';
import { useColours } from './theme';

interface BoxProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  grow?: boolean;
}

export const Stack = ({ gap = 'lg', grow, style, ...rest }: BoxProps): JSX.Element => (
  <View {...rest} style={[{ gap: gap === 'none' ? 0 : space[gap] }, grow && { flex: 1 }, style]} />
);

export const Inline = ({ gap = 'sm', wrap, style, ...rest }: BoxProps & { wrap?: boolean }): JSX.Element => (
  <Stack
    gap={gap}
    {...rest}
    style={[{ flexDirection: 'row', alignItems: 'center' }, wrap && { flexWrap: 'wrap' }, style]}
  />
);

/** Side by side in equal parts while each can have `min` points, and otherwise one under another. */
export const Columns = ({
  min = 140,
  gap = 'md',
  children,
}: {
  min?: number;
  gap?: keyof typeof space;
  children: ReactNode;
}): JSX.Element => (
  <Inline wrap gap={gap} style={{ alignItems: 'flex-start' }}>
    {Children.map(
      children,
      (child) => child && <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: min }}>{child}</View>,
    )}
  </Inline>
);

export function Card({ padded, style, ...rest }: BoxProps & { padded?: boolean }): JSX.Element {
  const { surface, line } = useColours();
  const look = {
    backgroundColor: surface,
    borderColor: line,
    borderWidth: 1,
    borderRadius: radius.lg,
    overflow: 'hidden',
  } as const;
  return (
    <Stack gap={padded ? 'lg' : 'none'} {...rest} style={[look, padded && { padding: space.lg }, style]} />
  );
}

interface SectionProps {
  title?: string;
  action?: ReactNode;
  footnote?: string;
  /** For fields and prose. Without it, the children are rows. */
  padded?: boolean;
  children: ReactNode;
}

/** A card under a quiet label. */
export const Section = ({ title, action, footnote, padded, children }: SectionProps): JSX.Element => (
  <Stack gap="sm">
    {title !== undefined && (
      <Inline style={{ paddingHorizontal: space.xs, justifyContent: 'space-between' }}>
        <Heading variant="label" colour="inkSoft">
          {title}
        </Heading>
        {action && <View style={{ marginVertical: -space.md, marginRight: -space.sm }}>{action}</View>}
      </Inline>
    )}
    {/* Every row draws a line above itself, and the first one's is pulled out of sight. */}
    <Card padded={padded}>{padded ? children : <View style={{ marginTop: -1 }}>{children}</View>}</Card>
    {footnote !== undefined && <Quiet style={{ paddingHorizontal: space.xs }}>{footnote}</Quiet>}
  </Stack>
);
