import Ionicons from '@expo/vector-icons/Ionicons';
import { colorTokens, type ColorScheme } from '@longbed/shared';

import { PHONE_ID } from '../config';
import { useDeviceStore } from '../device-store';

export const PHONE_SIZES = { '320': '320', '390': '390', '430': '430' };
export type PhoneSize = keyof typeof PHONE_SIZES;

const PHONE_HEIGHTS: Record<PhoneSize, number> = { '320': 640, '390': 844, '430': 932 };

/** What the phone shows while the app is in the background. */
function HomeScreen() {
  const notifications = useDeviceStore((state) => state.notifications);
  const { setState } = useDeviceStore;
  return (
    <div className="home-screen">
      {notifications.map(({ id, title, body }) => (
        <button key={id} className="notification" onClick={() => setState({ openedNotificationId: id })}>
          <strong>{title}</strong>
          {body}
        </button>
      ))}
      {notifications.length === 0 && <p>Longbed is in the background. Its notifications appear here.</p>}
      <button className="return-button" onClick={() => setState({ isForeground: true })}>
        Open Longbed
      </button>
    </div>
  );
}

export function PhoneFrame({ size, colorScheme }: { size: PhoneSize; colorScheme: ColorScheme }) {
  const isForeground = useDeviceStore((state) => state.isForeground);
  const isConnected = useDeviceStore((state) => state.isConnected);
  const { text: color, background } = colorTokens[isForeground ? colorScheme : 'dark'];
  return (
    <div className="phone-frame" style={{ width: Number(size), maxHeight: PHONE_HEIGHTS[size], color, background }}>
      {/* A frame's prefers-color-scheme follows its element's color-scheme. */}
      <iframe title="Phone" name={PHONE_ID} src="/" style={{ colorScheme }} />
      {!isForeground && <HomeScreen />}
      <div className="status-bar" aria-hidden>
        <span>9:41</span>
        <span>
          <Ionicons name={isConnected ? 'cellular' : 'airplane'} size={16} color={color} />{' '}
          <Ionicons name="battery-full" size={20} color={color} />
        </span>
      </div>
      <div className="home-bar" />
    </div>
  );
}
