import { palettes, space } from '@careslot/core/tokens';
import type { JSX, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { FieldScrollView } from '../platform/keyboard';
import { Inline, Stack } from './layout';
import { Heading, Text } from './text';
import { useColours, useIsWide } from './theme';

export const Logo = (): JSX.Element => (
  <Inline>
    <Svg aria-hidden width={32} height={32} viewBox="0 0 32 32">
      <Rect width={32} height={32} rx={8} fill={palettes.light.accent} />
      <Path
        d="M21.5 11a7.5 7.5 0 100 10"
        fill="none"
        stroke={palettes.light.onAccent}
        strokeWidth={3.2}
        strokeLinecap="round"
      />
      <Circle cx={16} cy={16} r={2} fill={palettes.dark.accent} />
    </Svg>
    <Text variant="heading">Careslot</Text>
  </Inline>
);

/** A screen from before there is a practice to navigate: signing in and setting up. */
export function Standalone({
  title,
  lead,
  corner,
  children,
}: {
  title: string;
  lead?: string;
  corner?: ReactNode;
  children: ReactNode;
}): JSX.Element {
  const { ground } = useColours();
  const { top, bottom } = useSafeAreaInsets();
  const paddingTop = top + (useIsWide() ? 2 * space.xxl : space.xl);
  return (
    <FieldScrollView
      role="main"
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1, backgroundColor: ground }}
    >
      <Stack
        gap="xl"
        style={{
          width: '100%',
          maxWidth: 480,
          alignSelf: 'center',
          paddingHorizontal: space.lg,
          paddingTop,
          paddingBottom: bottom + space.xl,
        }}
      >
        <Inline style={{ justifyContent: 'space-between' }}>
          <Logo />
          {corner}
        </Inline>
        <Stack gap="sm">
          <Heading level={1} variant="display">
            {title}
          </Heading>
          {lead !== undefined && <Text colour="inkSoft">{lead}</Text>}
        </Stack>
        {children}
      </Stack>
    </FieldScrollView>
  );
}
