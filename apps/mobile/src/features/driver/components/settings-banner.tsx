import { Banner, type IconName } from '@/components';
import { useDevice } from '@/device';

type SettingsBannerProps = { icon: IconName; title: string; message?: string };

/** Reports something that only the phone's Settings app can fix. */
export function SettingsBanner(props: SettingsBannerProps) {
  const { launcher } = useDevice();

  return <Banner tone="warning" action={{ label: 'Settings', onPress: () => launcher.openSettings() }} {...props} />;
}
