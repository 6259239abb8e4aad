import { getInitials } from '@longbed/shared';
import * as Menu from '@radix-ui/react-dropdown-menu';
import { IoLogOutOutline } from 'react-icons/io5';

import { TwoLineText } from '@/components';
import popover from '@/components/popover.module.css';
import { formatContact, getPersonName } from '@/format';
import { useSession } from '@/session/session-context';
import { useSignOut } from '@/session/use-sign-out';

import styles from './account-menu.module.css';

export function AccountMenu() {
  const { agent } = useSession();
  const signOut = useSignOut();

  return (
    <Menu.Root modal={false}>
      <Menu.Trigger className={styles.trigger} aria-label="Account">
        {getInitials(getPersonName(agent))}
      </Menu.Trigger>
      <Menu.Content className={popover.panel} align="end" sideOffset={8}>
        <Menu.Label className={styles.account}>
          <TwoLineText title={getPersonName(agent)} caption={formatContact(agent)} />
        </Menu.Label>
        <Menu.Item className={popover.item} onSelect={() => signOut.mutate()}>
          <IoLogOutOutline />
          Sign out
        </Menu.Item>
      </Menu.Content>
    </Menu.Root>
  );
}
