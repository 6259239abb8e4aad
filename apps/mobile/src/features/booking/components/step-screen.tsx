import type { ReactNode } from 'react';

import { Screen, StepProgress } from '@/components';
import { useIsShortScreen } from '@/features/driver/hooks/use-is-short-screen';

const STEPS = ['Where', 'What', 'When'] as const;

type StepScreenProps = { step: (typeof STEPS)[number]; title: string; footer?: ReactNode; children: ReactNode };

export function StepScreen({ step, ...screenProps }: StepScreenProps) {
  const index = STEPS.indexOf(step);
  const isShort = useIsShortScreen();

  return (
    <Screen
      subtitle={`Step ${index + 1} of ${STEPS.length}`}
      header={!isShort && <StepProgress steps={STEPS} currentIndex={index} />}
      {...screenProps}
    />
  );
}
