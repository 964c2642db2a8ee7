import type { WidgetOf, WidgetType } from '@/lib/panels/widget';

export interface WidgetProps<Type extends WidgetType> {
  widget: WidgetOf<Type>;
  /** Its name in the outbox. */
  control: string;
  disabled: boolean;
  /** Stores where the widget now stands. */
  onChange(changes: Partial<WidgetOf<Type>>): void;
}
