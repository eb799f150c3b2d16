import { type Palette, radius, space, touchTarget } from '@careslot/core/tokens';
import type { JSX, ReactNode } from 'react';
import {
  ActivityIndicator,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAction } from './feedback';
import type { IconName } from './icons';
import { Icon, Text } from './text';
import { useColours } from './theme';

interface TouchProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  /** May return a promise. If that fails, the reason is shown. */
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode | ((busy: boolean) => ReactNode);
}

/** Anything that can be tapped. */
export function Touch({ onPress, style, children, ...rest }: TouchProps): JSX.Element {
  const [run, busy] = useAction(onPress);
  const opacityOf = (state: { pressed: boolean; hovered?: boolean }): number => {
    if (rest.disabled) return 0.45;
    if (state.pressed) return 0.6;
    return state.hovered ? 0.94 : 1;
  };
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      {...rest}
      onPress={() => run()}
      style={(state) => [style, { opacity: opacityOf(state) }]}
    >
      {typeof children === 'function' ? children(busy) : children}
    </Pressable>
  );
}

const looks = {
  primary: { fill: 'accent', ink: 'onAccent' },
  soft: { fill: 'accentSoft', ink: 'accent' },
  plain: { fill: null, ink: 'accent' },
  danger: { fill: 'dangerSoft', ink: 'danger' },
} satisfies Record<string, { fill: keyof Palette | null; ink: keyof Palette }>;

interface ButtonProps extends Pick<TouchProps, 'onPress' | 'disabled' | 'style' | 'aria-label'> {
  label: string;
  icon?: IconName;
  look?: keyof typeof looks;
  small?: boolean;
}

export function Button({ label, icon, look = 'soft', small, style, ...touch }: ButtonProps): JSX.Element {
  const colours = useColours();
  const { fill, ink } = looks[look];
  const shape: ViewStyle = {
    minHeight: small ? touchTarget : 50,
    paddingHorizontal: small ? space.md : space.lg,
    paddingVertical: space.xs,
    flexDirection: 'row',
    gap: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: fill ? colours[fill] : undefined,
  };
  return (
    <Touch {...touch} style={[shape, style]}>
      {(busy) => (
        <>
          {busy ? (
            <ActivityIndicator aria-hidden size={18} color={colours[ink]} />
          ) : (
            icon && <Icon name={icon} colour={ink} size={18} />
          )}
          <Text variant={small ? 'label' : 'body'} colour={ink} centred style={{ fontWeight: '600' }}>
            {label}
          </Text>
        </>
      )}
    </Touch>
  );
}

export const IconButton = ({
  icon,
  label,
  colour = 'ink',
  children,
  ...touch
}: Pick<TouchProps, 'onPress' | 'disabled'> & {
  icon: IconName;
  label: string;
  colour?: keyof Palette;
  children?: ReactNode;
}): JSX.Element => (
  <Touch
    {...touch}
    aria-label={label}
    style={{
      width: touchTarget,
      height: touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
    }}
  >
    <Icon name={icon} colour={colour} size={22} />
    {children}
  </Touch>
);
