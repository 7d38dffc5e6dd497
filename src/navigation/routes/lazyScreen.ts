export { lazyScreen } from '@services/lazyScreen';
