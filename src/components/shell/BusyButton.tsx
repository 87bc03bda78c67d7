import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { useAppStore } from '@/hooks/useAppStore';

import { IconButton, type IconButtonProps } from '../ui/IconButton';

type BusyButtonProps = IconButtonProps & { isBusy: boolean };

/** An icon button that shows its work: a spinner, or an hourglass under reduced motion. */
export function BusyButton({ isBusy, icon, ...rest }: BusyButtonProps): ReactElement {
  const reduceMotion = useAppStore('session', ({ reduceMotion }) => reduceMotion);
  return (
    <IconButton
      icon={isBusy ? Hourglass : icon}
      isSpinning={isBusy && !reduceMotion}
      aria-busy={isBusy}
      colour="accent"
      // A press costs a call.
      guardDoubleTap
      {...rest}
    />
  );
}
