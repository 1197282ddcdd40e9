export { SoloScreen as default } from '../features/solo/SoloScreen';
