import { listThreadAssigneesOptions, type OpsThreadResponse } from '@longbed/api-client';
import * as Menu from '@radix-ui/react-dropdown-menu';
import { useQuery } from '@tanstack/react-query';
import { clsx } from 'clsx';
import { IoCheckmark, IoChevronDown, IoPersonOutline } from 'react-icons/io5';

import { Button, ErrorBanner, Text, TwoLineText } from '@/components';
import popover from '@/components/popover.module.css';
import { formatContact, getPersonName } from '@/format';
import { useSession } from '@/session/session-context';

import styles from './support.module.css';

function AssigneeItem({ value, label, caption }: { value: string; label: string; caption?: string }) {
  return (
    <Menu.RadioItem className={clsx(popover.item, styles.assigneeItem)} value={value} textValue={label}>
      <TwoLineText title={label} caption={caption} />
      <Menu.ItemIndicator asChild>
        <IoCheckmark />
      </Menu.ItemIndicator>
    </Menu.RadioItem>
  );
}

type AssigneeMenuProps = { thread: OpsThreadResponse; isLoading: boolean; onSelect: (agentId: string | null) => void };

export function AssigneeMenu({ thread, isLoading, onSelect }: AssigneeMenuProps) {
  const { agent } = useSession();
  const { data: assignees = [], error } = useQuery(listThreadAssigneesOptions({ path: { thread_id: thread.id } }));
  const colleagues = assignees.filter(({ id }) => id !== agent.id);
  const assigneeName = thread.assignee ? getPersonName(thread.assignee) : 'Unassigned';

  return (
    <Menu.Root modal={false}>
      <Menu.Trigger asChild>
        <Button isSmall icon={IoPersonOutline} isLoading={isLoading} aria-label={`Assignee: ${assigneeName}`}>
          <span className={styles.assigneeName}>
            <Text isTruncated>{assigneeName}</Text>
          </span>
          <IoChevronDown size={14} />
        </Button>
      </Menu.Trigger>
      <Menu.Content className={clsx(popover.panel, styles.assigneeMenu)} align="end" sideOffset={6}>
        <Menu.RadioGroup value={thread.assignee?.id ?? ''} onValueChange={(agentId) => onSelect(agentId || null)}>
          <AssigneeItem value={agent.id} label="Me" />
          {colleagues.map((colleague) => (
            <AssigneeItem
              key={colleague.id}
              value={colleague.id}
              label={getPersonName(colleague)}
              caption={formatContact(colleague)}
            />
          ))}
          <AssigneeItem value="" label="Unassigned" />
        </Menu.RadioGroup>
        <ErrorBanner error={error} />
      </Menu.Content>
    </Menu.Root>
  );
}
