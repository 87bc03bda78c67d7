import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { useSlice } from '@/hooks/storesContext';

import { IconButton, type IconButtonProps } from '../ui/IconButton';

type BusyButtonProps = IconButtonProps & { isBusy: boolean };

/** An icon button that shows its work: a spinner, or an hourglass under reduced motion. */
export function BusyButton({ isBusy, icon, ...rest }: BusyButtonProps): ReactElement {
  const isStill = useSlice('session', ({ isMotionReduced }) => isMotionReduced);
  return (
    <IconButton
      icon={isBusy ? Hourglass : icon}
      isSpinning={isBusy && !isStill}
      aria-busy={isBusy}
      colour="accent"
      {...rest}
    />
  );
}
