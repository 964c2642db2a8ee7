import { useMemo } from 'react';
import { useStore } from 'zustand';
import { resolveBindings, type Bindings, type BoundControl } from '@/lib/wire/bindings';
import { useApp } from './useApp';

/** What each part of a control sends, with the user's own commands in place of the defaults. */
export function useBindings<Control extends BoundControl>(control: Control): Bindings<Control> {
  const overrides = useStore(useApp().bindings, (state) => state.overrides);
  return useMemo(() => resolveBindings(control, overrides), [control, overrides]);
}
