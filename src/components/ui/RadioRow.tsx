import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { useHaptics } from '@/hooks/useHaptics';

import { Icon } from './Icon';
import { PressableRow, type RowProps } from './Row';

interface RadioRowProps extends RowProps {
  isSelected: boolean;
  onSelect: () => void;
}

/** One choice of several. The parent `RowGroup` has `role="radiogroup"` and a name. */
export function RadioRow({ isSelected, onSelect, children, ...props }: RadioRowProps) {
  const haptics = useHaptics();

  function selectRow() {
    haptics.playFeedback('selection');
    onSelect();
  }

  return (
    <PressableRow role="radio" aria-checked={isSelected} onPress={selectRow} {...props}>
      {children}
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'accent' : 'textDisabled'}
        size={22}
      />
    </PressableRow>
  );
}
