import { settings } from '@config/settings';
import { Root } from '@navigation/Root';
import { GoogleSignIn } from '@screens/Onboarding/components/GoogleSignIn';
import { createServices } from '@services/services';

const services = createServices(settings.apiUrl);

export const App = () => <Root services={services} identity={GoogleSignIn} />;
