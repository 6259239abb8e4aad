import type { ReactNode } from 'react';

import { FadeIn, IconTile, Stack, Text, useIsShortScreen, type IconName } from '@/components';

type StepIntroProps = { icon: IconName; title: string; children: ReactNode };

export function StepIntro({ icon, title, children }: StepIntroProps) {
  const isShort = useIsShortScreen();

  return (
    <FadeIn>
      <Stack gap="lg">
        {!isShort && <IconTile name={icon} tone="accent" size={52} />}
        <Stack gap="xs">
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text color="textSecondary">{children}</Text>
        </Stack>
      </Stack>
    </FadeIn>
  );
}
