import type { ReactNode } from 'react';

import { Screen, StepProgress, useIsShortScreen } from '@/components';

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
