import type { AttentionGroup, AttentionItem, AttentionKind } from '@longbed/api-client';
import { formatMoney, joinDetails, type Tone } from '@longbed/shared';
import { useState } from 'react';
import type { IconType } from 'react-icons';
import {
  IoBusinessOutline,
  IoCardOutline,
  IoChatbubblesOutline,
  IoCheckmark,
  IoHourglassOutline,
  IoLocateOutline,
} from 'react-icons/io5';

import { Button, Card, ElapsedTime, IconTile, LinkRow, Row, Stack, Text, TextLink, TwoLineText } from '@/components';
import { getPersonName } from '@/format';

const COLLAPSED_ITEM_COUNT = 3;

type KindLook = { title: string; icon: IconType; tone: Tone; path: string; filter?: string };

const KIND_LOOKS: Record<AttentionKind, KindLook> = {
  unmatched_job: {
    title: 'No driver yet',
    icon: IoHourglassOutline,
    tone: 'warning',
    path: '/jobs',
    filter: 'status=unmatched',
  },
  stale_driver: {
    title: 'Stale location',
    icon: IoLocateOutline,
    tone: 'warning',
    path: '/drivers',
  },
  waiting_thread: { title: 'Waiting for a reply', icon: IoChatbubblesOutline, tone: 'accent', path: '/support' },
  failed_payment: {
    title: 'Failed payments',
    icon: IoCardOutline,
    tone: 'danger',
    path: '/jobs',
    filter: 'status=payment_failed',
  },
  failed_payout: {
    title: 'Failed payouts',
    icon: IoBusinessOutline,
    tone: 'danger',
    path: '/payouts',
    filter: 'status=failed',
  },
};

function describeItem({ amountCents, description, jobId }: AttentionItem): string {
  return joinDetails(amountCents !== null && formatMoney(amountCents), description, jobId && 'On a job');
}

function GroupRows({ group }: { group: AttentionGroup }) {
  const { title, icon, tone, path, filter } = KIND_LOOKS[group.kind];
  const [isExpanded, setIsExpanded] = useState(false);
  const items = isExpanded ? group.items : group.items.slice(0, COLLAPSED_ITEM_COUNT);

  return (
    <Stack gap={2}>
      <Row isSpread>
        <Text variant="strong">{title}</Text>
        {group.totalCount > group.items.length && (
          <Text variant="caption">
            <TextLink to={{ pathname: path, search: filter }}>See all {group.totalCount}</TextLink>
          </Text>
        )}
      </Row>
      {items.map((item) => (
        <LinkRow
          key={item.id}
          to={item.jobId ? `/jobs/${item.jobId}` : `${path}/${item.id}`}
          leading={<IconTile icon={icon} tone={tone} />}
          title={getPersonName({ displayName: item.personName })}
          caption={describeItem(item)}
          trailing={<ElapsedTime since={item.since} />}
        />
      ))}
      {items.length < group.items.length && (
        <Button isSmall variant="text" onClick={() => setIsExpanded(true)}>
          Show all {group.items.length}
        </Button>
      )}
    </Stack>
  );
}

export function AttentionCard({ groups }: { groups: AttentionGroup[] }) {
  return (
    <Card title="Needs attention">
      {groups.length === 0 && (
        <Row>
          <IconTile icon={IoCheckmark} tone="success" />
          <TwoLineText title="Nothing urgent" caption="No job, message or payment is waiting." />
        </Row>
      )}
      {groups.map((group) => (
        <GroupRows key={group.kind} group={group} />
      ))}
    </Card>
  );
}
