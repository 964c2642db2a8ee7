import type { TextVariant } from '@/theme/theme';
import { Column } from './Stack';
import { Text } from './Text';

interface TitledProps {
  title: string;
  hint?: string;
  variant?: TextVariant;
  fill?: boolean;
}

/** A name with its hint beneath. */
export function Titled({ title, hint, variant, fill }: TitledProps) {
  return (
    <Column gap="none" fill={fill}>
      <Text variant={variant}>{title}</Text>
      {hint ? (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
