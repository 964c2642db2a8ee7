import { Text, type TextProps } from '@/components/ui/Text';
import { visibleParts } from '@/lib/terminal/log';

/** A line from the wire, with its control bytes spelled out. It belongs in a left-to-right `Direction`. */
export function LineText({ line, style, ...rest }: Omit<TextProps, 'children'> & { line: string }) {
  return (
    <Text {...rest} variant="mono" style={[{ writingDirection: 'ltr' }, style]}>
      {visibleParts(line).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant="mono" color="warningText">
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}
