import type { Ref } from 'react';
import type { ScrollView } from 'react-native';

/** A ref that moves the keyboard's focus to a pane as it opens. Only browsers need it. */
export const focusOnOpen: Ref<ScrollView> | undefined = undefined;
