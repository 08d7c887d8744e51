import { Box } from '@/components/Box';
import { Empty } from '@/components/Empty';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ReminderScheduler } from '@/features/calendar/ReminderScheduler';
import { InAppNotices } from '@/features/notifications/InAppNotices';
import { useIsWide } from '@/hooks/use-is-wide';
import { usePortal, usePortals } from '@/hooks/use-portal';
import { ServicesContext } from '@/lib/services';
import { selectPortal } from '@/lib/session';
import type { Permission } from '@deskfolk/contract';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SideRail } from './SideRail';

/** A screen whose permission is missing cannot be opened, not even by a link. */
const SCREEN_NAMES_BY_PERMISSION: [Permission, string[]][] = [
  [
    'chats.read',
    [
      'chats/[id]/index',
      'chats/[id]/details',
      'chats/[id]/excerpt/[seq]',
      'runs/index',
      'runs/[id]/index',
    ],
  ],
  [
    'chats.write',
    ['chats/new', 'chats/new-group', 'chats/[id]/edit', 'chats/[id]/messages/[messageId]'],
  ],
  ['agents.use', ['runs/[id]/actions/[actionId]']],
  ['projects.read', ['projects/[id]/index', 'results/[id]']],
  ['projects.write', ['projects/new', 'projects/[id]/edit', 'projects/[id]/notes']],
  ['tasks.read', ['tasks/index', 'tasks/[id]']],
  ['tasks.write', ['tasks/new']],
  ['decisions.read', ['decisions/index', 'decisions/[id]/index']],
  ['decisions.write', ['decisions/new', 'decisions/[id]/edit']],
  ['calendar.read', ['events/[id]']],
  ['calendar.write', ['events/new']],
  ['people.read', ['people/index', 'people/[id]']],
  ['files.read', ['files/index', 'files/[id]/index']],
  ['files.write', ['files/[id]/rename']],
  ['integrations.read', ['integrations/index', 'integrations/[id]']],
  ['admin', ['admin']],
];

function PortalStack({ permissions }: { permissions: Permission[] }) {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      {SCREEN_NAMES_BY_PERMISSION.map(([permission, names]) => (
        <Stack.Protected key={permission} guard={permissions.includes(permission)}>
          {names.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
      ))}
    </Stack>
  );
}

export function PortalLayout() {
  const isWide = useIsWide();
  const { t } = useTranslation();
  const portals = usePortals();
  const portal = usePortal();
  const { notifier } = useContext(ServicesContext);

  if (!portal) {
    return (
      <Screen title={null} onBack={() => selectPortal(null)}>
        <QueryView query={portals}>
          {() => <Empty icon="lock-closed-outline" message={t('errors.not_a_member')} />}
        </QueryView>
      </Screen>
    );
  }
  return (
    // The key discards all screen state of the previous portal.
    <GestureHandlerRootView key={portal.id}>
      {notifier && <InAppNotices notifier={notifier} />}
      {notifier && portal.permissions.includes('calendar.read') && (
        <ReminderScheduler notifier={notifier} />
      )}
      <BottomSheetModalProvider>
        <Box flex={1} flexDirection="row" backgroundColor="page">
          {isWide && <SideRail />}
          <Box flex={1}>
            <PortalStack permissions={portal.permissions} />
          </Box>
        </Box>
      </BottomSheetModalProvider>
    </GestureHandlerRootView>
  );
}
