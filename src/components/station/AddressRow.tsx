import Copy from 'lucide-react-native/icons/copy';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStationLinks } from '@/hooks/useStationLinks';
import { phoneLink } from '@/model/navigationLinks';
import { addressOf, type Station, type StationDetail } from '@/model/station';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

type AddressRowProps = { station: Station; detail: StationDetail | null };

export function AddressRow({ station, detail }: AddressRowProps): ReactElement {
  const { t } = useTranslation();
  const { copyAddress, call } = useStationLinks();
  const address = addressOf(station) ?? (detail && addressOf(detail.station));
  const phone = detail?.phone;
  const link = phone && phoneLink(phone);

  return (
    <View className="mb-1 min-h-touch flex-row items-center gap-2">
      <AppText tone="muted" className="flex-1">
        {address ?? t('station.noAddress')}
      </AppText>
      {/* Its place is kept, so that the address does not reflow when the detail arrives. */}
      <View className="w-touch">
        {link ? (
          <IconButton
            shape="tile"
            icon={Phone}
            label={t('station.call', { phone })}
            onPress={() => call(link)}
          />
        ) : null}
      </View>
      {address && (
        <IconButton
          testID="station-copy"
          shape="tile"
          icon={Copy}
          label={t('station.copy')}
          onPress={() => copyAddress(address)}
        />
      )}
    </View>
  );
}
