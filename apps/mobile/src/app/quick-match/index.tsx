export { QuickMatchScreen as default } from '../../features/quickMatch/QuickMatchScreen';
