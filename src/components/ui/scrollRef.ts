import { createContext } from 'react';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';

/** The screen's scroll view, for content that has to move it. */
export const ScrollRefContext = createContext<AnimatedRef<Animated.ScrollView> | undefined>(undefined);
