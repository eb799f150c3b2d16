import { type Palette, typeScale } from '@careslot/core/tokens';
import type { JSX } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { type IconName, icons } from './icons';
import { useColours } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  colour?: keyof Palette;
  centred?: boolean;
  /** For times and amounts, which line up in columns. */
  figures?: boolean;
}

export function Text({
  variant = 'body',
  colour = 'ink',
  centred,
  figures,
  style,
  ...rest
}: Props): JSX.Element {
  const color = useColours()[colour];
  return (
    <NativeText
      {...rest}
      style={[
        typeScale[variant],
        { color, flexShrink: 1 },
        centred && { textAlign: 'center' },
        figures && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}

export const Quiet = (props: Props): JSX.Element => <Text variant="caption" colour="inkSoft" {...props} />;

export const Heading = ({ level = 2, ...props }: Props & { level?: number }): JSX.Element => (
  <Text variant="heading" role="heading" {...{ 'aria-level': level }} {...props} />
);

export function Icon({
  name,
  colour = 'inkSoft',
  size = 20,
}: {
  name: IconName;
  colour?: keyof Palette;
  size?: number;
}): JSX.Element {
  const Drawing = icons[name];
  return (
    <Drawing
      aria-hidden
      color={useColours()[colour]}
      size={size}
      strokeWidth={1.75}
      style={{ flexShrink: 0 }}
    />
  );
}
