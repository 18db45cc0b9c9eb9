import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AccountTasks } from '../components/app/AccountTasks';
import { QueryView, Screen } from '../components/common';
import { useAccountQuery } from '../hooks/useAccount';
import { useLocale } from '../hooks/useLocale';
import { CallScreen } from '../screens/CallScreen';
import { CompareScreen } from '../screens/CompareScreen';
import { DeadlineEditorScreen } from '../screens/DeadlineEditorScreen';
import { EditProfileScreen } from '../screens/EditProfileScreen';
import { LegalScreen } from '../screens/LegalScreen';
import { MentorApplicationScreen } from '../screens/MentorApplicationScreen';
import { MentorBookingScreen } from '../screens/MentorBookingScreen';
import { MentorHomeScreen } from '../screens/MentorHomeScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PointsScreen } from '../screens/PointsScreen';
import { ProgrammeScreen } from '../screens/ProgrammeScreen';
import { QuestionnaireScreen } from '../screens/QuestionnaireScreen';
import { ResultsScreen } from '../screens/ResultsScreen';
import { ReviewEditorScreen } from '../screens/ReviewEditorScreen';
import { ShortlistScreen } from '../screens/ShortlistScreen';
import { SourcesScreen } from '../screens/SourcesScreen';
import { StoreScreen } from '../screens/StoreScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

export function AccountNavigator() {
  const { t } = useLocale();
  const account = useAccountQuery();

  if (!account.data) {
    return (
      <Screen isRoot title={t('common.appName')}>
        <QueryView queries={[account]} />
      </Screen>
    );
  }
  return (
    <>
      <AccountTasks />
      <Stack.Navigator
        initialRouteName={account.data.isOnboarded ? 'Tabs' : 'Onboarding'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Call" component={CallScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="DeadlineEditor" component={DeadlineEditorScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
        <Stack.Screen name="MentorApplication" component={MentorApplicationScreen} />
        <Stack.Screen name="MentorBooking" component={MentorBookingScreen} />
        <Stack.Screen name="MentorHome" component={MentorHomeScreen} />
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        {/* A full-screen back swipe would compete with the grade bars. */}
        <Stack.Screen
          name="Points"
          component={PointsScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Programme" component={ProgrammeScreen} />
        <Stack.Screen name="Questionnaire" component={QuestionnaireScreen} />
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen name="ReviewEditor" component={ReviewEditorScreen} />
        <Stack.Screen name="Shortlist" component={ShortlistScreen} />
        <Stack.Screen name="Sources" component={SourcesScreen} />
        <Stack.Screen name="Store" component={StoreScreen} />
      </Stack.Navigator>
    </>
  );
}
