import { recordBackgroundCheck, zBackgroundCheckRequest, type OpsDriverResponse } from '@longbed/api-client';
import { formatFullDate } from '@longbed/shared';
import type { ReactNode } from 'react';
import { IoAlert, IoCheckmark } from 'react-icons/io5';

import { ActionDialog, Button, Card, ChoiceField, IconTile, Row, TwoLineText } from '@/components';

import { BACKGROUND_CHECK_LOOKS, hasBeenApproved } from './driver-labels';

type ChecklistRowProps = { isMet: boolean; title: string; caption: string; children?: ReactNode };

function ChecklistRow({ isMet, title, caption, children }: ChecklistRowProps) {
  return (
    <Row isSpread>
      <Row>
        <IconTile icon={isMet ? IoCheckmark : IoAlert} tone={isMet ? 'success' : 'warning'} />
        <span className="visually-hidden">{isMet ? 'Met:' : 'Not met:'}</span>
        <TwoLineText title={title} caption={caption} />
      </Row>
      {children}
    </Row>
  );
}

function BackgroundCheckDialog({ driver }: { driver: OpsDriverResponse }) {
  const hasDriven = hasBeenApproved(driver);

  return (
    <ActionDialog
      trigger={<Button isSmall>Record…</Button>}
      title="Record the background check"
      description={
        hasDriven
          ? 'A failed check suspends this driver at once.'
          : `Enter the result of the check on ${driver.legalName}.`
      }
      schema={zBackgroundCheckRequest}
      defaultValues={{ result: 'clear' }}
      confirmLabel={({ result }) => `Record as ${result}`}
      successMessage="Background check recorded"
      onConfirm={(body) => recordBackgroundCheck({ path: { driver_id: driver.id }, body })}
    >
      <ChoiceField
        name="result"
        label="Result"
        optionLabels={{ clear: 'Clear', failed: 'Failed', ...(!hasDriven && { pending: 'Pending' }) }}
      />
    </ActionDialog>
  );
}

export function EligibilityCard({ driver }: { driver: OpsDriverResponse }) {
  const { checklist, age, dateOfBirth, insuranceExpiresOn } = driver;

  return (
    <Card title="Eligibility">
      <ChecklistRow
        isMet={checklist.isOldEnough}
        title="Age"
        caption={dateOfBirth ? `${age}, born ${formatFullDate(dateOfBirth)}` : 'Not on file'}
      />
      <ChecklistRow
        isMet={checklist.isInsured}
        title="Insurance"
        caption={`${checklist.isInsured ? 'Valid until' : 'Expired'} ${formatFullDate(insuranceExpiresOn)}`}
      />
      <ChecklistRow
        isMet={checklist.hasBankAccount}
        title="Bank account"
        caption={checklist.hasBankAccount ? 'On file' : 'Not on file'}
      />
      <ChecklistRow
        isMet={checklist.isCheckClear}
        title="Background check"
        caption={BACKGROUND_CHECK_LOOKS[driver.backgroundCheck].label}
      >
        <BackgroundCheckDialog driver={driver} />
      </ChecklistRow>
    </Card>
  );
}
