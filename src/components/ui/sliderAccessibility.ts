import type { ViewProps } from 'react-native';

interface SliderDescription {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  valueText: string;
  onStep: (direction: 1 | -1) => void;
}

/** Returns the props that let a screen reader adjust a view that is otherwise dragged. */
export function createSliderProps({
  label,
  fraction,
  valueText,
  onStep,
}: SliderDescription): ViewProps {
  return {
    accessible: true,
    // On iOS, `role: 'slider'` lacks the trait that enables VoiceOver's adjustment swipes.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    // Native views accept only integers here.
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(fraction * 100),
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
