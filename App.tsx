import { insecureAddress, settings } from '@config/settings';
import { Root } from '@navigation/Root';
import { GoogleSignIn } from '@screens/Onboarding/components/GoogleSignIn';
import { InsecureAddressScreen } from '@screens/Onboarding/InsecureAddressScreen';
import { createServices } from '@services/services';

const services = createServices(settings.apiUrl);
const refused = insecureAddress(settings.apiUrl);
const blocker = refused === undefined ? undefined : <InsecureAddressScreen address={refused} />;

export const App = () => <Root services={services} identity={GoogleSignIn} blocker={blocker} />;
