import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Account } from '@standmark/domain';
import { CreateCompanyScreen } from '@screens/Onboarding/CreateCompanyScreen';
import { InviteCodeScreen } from '@screens/Onboarding/InviteCodeScreen';
import { WelcomeScreen } from '@screens/Onboarding/WelcomeScreen';
import { Container, stackOptions } from './Container';
import { ScreenFrame } from './Coverable';

const Stack = createNativeStackNavigator();

const linking: LinkingOptions<ParamListBase> = {
  prefixes: [],
  config: {
    initialRouteName: 'Welcome',
    screens: { Welcome: '', CreateCompany: 'create-company', InviteCode: 'invite-code' },
  },
};

/** The screens of someone who is signed in and works in no company. */
export function Joining({ user }: { user: Account }) {
  return (
    <Container linking={linking}>
      <Stack.Navigator
        screenOptions={stackOptions}
        screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
      >
        <Stack.Screen name="Welcome">
          {({ navigation }) => <WelcomeScreen user={user} onOpen={navigation.navigate} />}
        </Stack.Screen>
        <Stack.Screen name="CreateCompany" component={CreateCompanyScreen} />
        <Stack.Screen name="InviteCode" component={InviteCodeScreen} />
      </Stack.Navigator>
    </Container>
  );
}
