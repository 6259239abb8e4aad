import { getConfigOptions } from '@longbed/api-client';
import { formatMonth } from '@longbed/shared';
import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { Avatar, Card, IconTile, ListRow, Screen, Section, Stack, Text } from '@/components';
import { formatIdentifier } from '@/features/auth/identifier';
import type { ScreenProps } from '@/navigation/routes';
import { useCurrentUser } from '@/session/session-store';
import { spacing } from '@/theme';

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const user = useCurrentUser();
  const canLinkPhone = useQuery(getConfigOptions()).data?.isPhoneSignInAvailable !== false;

  return (
    <Screen title="Profile">
      <Stack gap="xs" align="center" style={styles.hero}>
        <Avatar name={user.displayName} size={72} />
        <Text variant="title" align="center" style={styles.name}>
          {user.displayName}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          With Longbed since {formatMonth(user.createdAt)}
        </Text>
      </Stack>
      <Section title="Your details">
        <Card style={styles.rows}>
          <ListRow
            icon="person-outline"
            title="Name"
            subtitle={user.displayName}
            hasDivider
            hasChevron
            onPress={() => navigation.navigate('EditName')}
          />
          {canLinkPhone && (
            <ListRow
              icon="call-outline"
              title="Phone"
              subtitle={user.phone ? formatIdentifier(user.phone) : 'Add a number to sign in with'}
              hasDivider
              hasChevron
              onPress={() => navigation.navigate('LinkIdentifier', { channel: 'phone' })}
            />
          )}
          <ListRow
            icon="mail-outline"
            title="Email"
            subtitle={user.email ?? 'Add an address to sign in with'}
            hasChevron
            onPress={() => navigation.navigate('LinkIdentifier', { channel: 'email' })}
          />
        </Card>
      </Section>
      <Section title="Privacy and terms">
        <Card style={styles.rows}>
          <ListRow
            icon="document-text-outline"
            title="Terms and data credits"
            hasDivider
            hasChevron
            onPress={() => navigation.navigate('Terms')}
          />
          <ListRow
            leading={<IconTile name="trash-outline" tone="danger" />}
            title="Delete account"
            titleColor="danger"
            hasChevron
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { paddingVertical: spacing.sm },
  name: { maxWidth: '100%', marginTop: spacing.sm, fontSize: 20, lineHeight: 26 },
  rows: { paddingVertical: spacing.xs },
});
