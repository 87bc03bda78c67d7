import '../global.css';

import { Slot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppShell } from '@/components/shell/AppShell';
import { startCrashReports } from '@/device/crashReports';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

startCrashReports();

export default function Root(): ReactElement {
  return (
    <AppShell>
      <Slot />
    </AppShell>
  );
}
