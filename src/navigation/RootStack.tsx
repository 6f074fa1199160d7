import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { accountScreens, type AccountRoutes } from '@/screens/account/routes';
import { backupsScreens, type BackupsRoutes } from '@/screens/backups/routes';
import { browserScreens, type BrowserRoutes } from '@/screens/browser/routes';
import { cronScreens, type CronRoutes } from '@/screens/cron/routes';
import { dashboardScreens, type DashboardRoutes } from '@/screens/dashboard/routes';
import { dnsScreens, type DnsRoutes } from '@/screens/dns/routes';
import { domainsScreens, type DomainsRoutes } from '@/screens/domains/routes';
import { editorScreens, type EditorRoutes } from '@/screens/editor/routes';
import { emailScreens, type EmailRoutes } from '@/screens/email/routes';
import { feedbackScreens, type FeedbackRoutes } from '@/screens/feedback/routes';
import { filesScreens, type FilesRoutes } from '@/screens/files/routes';
import { ftpAccountsScreens, type FtpAccountsRoutes } from '@/screens/ftpAccounts/routes';
import { mysqlScreens, type MysqlRoutes } from '@/screens/mysql/routes';
import { profilesScreens, type ProfilesRoutes } from '@/screens/profiles/routes';
import { securityScreens, type SecurityRoutes } from '@/screens/security/routes';
import { settingsScreens, type SettingsRoutes } from '@/screens/settings/routes';
import { spaceScreens, type SpaceRoutes } from '@/screens/space/routes';
import { statsScreens, type StatsRoutes } from '@/screens/stats/routes';

type Routes = AccountRoutes &
  BackupsRoutes &
  BrowserRoutes &
  CronRoutes &
  DashboardRoutes &
  DnsRoutes &
  DomainsRoutes &
  EditorRoutes &
  EmailRoutes &
  FeedbackRoutes &
  FilesRoutes &
  FtpAccountsRoutes &
  MysqlRoutes &
  ProfilesRoutes &
  SecurityRoutes &
  SettingsRoutes &
  SpaceRoutes &
  StatsRoutes;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges our routes in
    interface RootParamList extends Routes {}
  }
}

const screens = {
  ...accountScreens,
  ...backupsScreens,
  ...browserScreens,
  ...cronScreens,
  ...dashboardScreens,
  ...dnsScreens,
  ...domainsScreens,
  ...editorScreens,
  ...emailScreens,
  ...feedbackScreens,
  ...filesScreens,
  ...ftpAccountsScreens,
  ...mysqlScreens,
  ...profilesScreens,
  ...securityScreens,
  ...settingsScreens,
  ...spaceScreens,
  ...statsScreens,
};

const Stack = createNativeStackNavigator();

export function RootStack() {
  return (
    <Stack.Navigator initialRouteName="Profiles" screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, screen]) => (
        <Stack.Screen key={name} name={name} component={screen as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}
