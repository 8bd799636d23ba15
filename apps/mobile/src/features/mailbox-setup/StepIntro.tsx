import type { ReactElement } from 'react';
import { StepProgress } from '@/components/StepProgress';
import { Text } from '@/components/Text';
import { FieldStack } from './FieldStack';

interface StepIntroProps {
  step: 1 | 2;
  title: string;
  message: string;
}

export function StepIntro({ step, title, message }: StepIntroProps): ReactElement {
  return (
    <FieldStack>
      <StepProgress step={step} steps={2} />
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="secondary">{message}</Text>
    </FieldStack>
  );
}
