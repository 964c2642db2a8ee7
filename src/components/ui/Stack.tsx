import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '@/theme/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({ gap = 'sm', align, justify, fill, wrap, style, ...rest }: StackProps) {
  const layout: ViewStyle = {
    gap: gap === 'none' ? 0 : space[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View {...rest} style={[layout, style]} />;
}

export function Row({ align = 'center', style, ...rest }: StackProps) {
  return <Column {...rest} align={align} style={[{ flexDirection: 'row' }, style]} />;
}
