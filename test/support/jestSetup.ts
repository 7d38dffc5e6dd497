// Native modules have no native side under jest. These are their makers' own mocks.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// react-native-maps comes with no mock, so its parts are plain elements that keep their props.
jest.mock('react-native-maps', () => {
  const { Component, createElement } = jest.requireActual('react');
  class MapView extends Component {
    camera = this.props.initialCamera;
    getCamera = async () => this.camera;
    setCamera = (camera) => (this.camera = camera);
    render = () => createElement('GoogleMap', this.props);
  }
  const parts = ['Circle', 'Marker', 'Polygon', 'Polyline'].map((name) => [name, name]);
  return {
    __esModule: true,
    default: MapView,
    PROVIDER_GOOGLE: 'google',
    ...Object.fromEntries(parts),
  };
});
