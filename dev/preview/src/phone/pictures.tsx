import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';

import { TruckIllustration } from '@/components';
import type { DeviceImage } from '@/device';

import type { CameraSubject } from '../device-state';

const WIDTH = 1200;
const HEIGHT = 900;

function Street({ load }: { load: Exclude<CameraSubject, 'document'> }) {
  return (
    <>
      <linearGradient id="sky" x2="0" y2="1">
        <stop stopColor="#52647F" />
        <stop offset="1" stopColor="#A3AFC1" />
      </linearGradient>
      <rect width={WIDTH} height={HEIGHT} fill="url(#sky)" />
      <path d="M0 620V330h170v-70h190v130h150V210h210v150h160v-80h180v110h140v230z" fill="#465469" opacity={0.4} />
      <rect y={600} width={WIDTH} height={300} fill="#3B424E" />
      <rect y={586} width={WIDTH} height={22} fill="#69727F" />
      <path d="M0 810h1200" stroke="#D9DEE6" strokeWidth={10} strokeDasharray="110 90" opacity={0.5} />
      <ellipse cx={600} cy={672} rx={380} ry={22} opacity={0.3} />
      <g transform="translate(210 265)">
        <TruckIllustration load={load} width={780} />
      </g>
    </>
  );
}

function InsuranceCard() {
  return (
    <g fontFamily="sans-serif">
      <rect width={WIDTH} height={HEIGHT} fill="#5B4A3C" />
      <rect x={130} y={150} width={940} height={600} rx={32} fill="#F7F8FA" />
      <path d="M130 290V182a32 32 0 0 1 32-32h876a32 32 0 0 1 32 32v108z" fill="#1D5FD0" />
      <text x={180} y={240} fontSize={52} fontWeight={700} fill="#FFFFFF">
        Auto Insurance Card
      </text>
      {['Insured', 'Policy number', 'Vehicle', 'Coverage'].map((label, index) => (
        <g key={label} transform={`translate(180 ${380 + index * 96})`}>
          <text fontSize={34} fill="#566070">
            {label}
          </text>
          <rect x={300} y={-28} width={480 - index * 60} height={30} rx={8} fill="#C5CBD4" />
        </g>
      ))}
    </g>
  );
}

/** What the camera sees. It covers its parent. */
export function Scene({ subject }: { subject: CameraSubject }) {
  return (
    <svg
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
      width={WIDTH}
      height={HEIGHT}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    >
      {subject === 'document' ? <InsuranceCard /> : <Street load={subject} />}
    </svg>
  );
}

function renderSceneUrl(subject: CameraSubject): string {
  const container = document.createElement('div');
  const root = createRoot(container);
  flushSync(() => root.render(<Scene subject={subject} />));
  const svg = container.firstElementChild!;
  svg.removeAttribute('style');
  const markup = new XMLSerializer().serializeToString(svg);
  root.unmount();
  return `data:image/svg+xml,${encodeURIComponent(markup)}`;
}

/** Returns a data URL, which survives a reload as a persisted file survives a restart. */
export async function drawPicture(subject: CameraSubject): Promise<DeviceImage> {
  const scene = new Image();
  scene.src = renderSceneUrl(subject);
  await scene.decode();

  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  // A random crop makes each picture a different file.
  const [left, top] = [Math.random() * 80, Math.random() * 60];
  canvas.getContext('2d')!.drawImage(scene, left, top, WIDTH - 80, HEIGHT - 60, 0, 0, WIDTH, HEIGHT);
  return { uri: canvas.toDataURL('image/jpeg', 0.7), width: WIDTH, height: HEIGHT };
}
