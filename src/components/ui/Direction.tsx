import { Platform, View, type ViewProps } from 'react-native';

interface DirectionProps extends ViewProps {
  direction: 'ltr' | 'rtl';
}

/** Lays its children out in one direction, with no restart. `ltr` keeps pads, charts and code unmirrored. */
export function Direction({ direction, style, ...rest }: DirectionProps) {
  if (Platform.OS === 'web') return <View {...rest} {...{ dir: direction }} style={style} />;
  return <View {...rest} style={[{ direction }, style]} />;
}
