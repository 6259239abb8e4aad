import { getCodeMessage } from '@/api/errors';
import { Banner } from '@/components';

export function OutOfAreaBanner() {
  return (
    <Banner
      tone="warning"
      icon="map-outline"
      title={getCodeMessage('out_of_service_area')}
      message="We can’t pick up or drop off at that address. Try another one."
    />
  );
}
