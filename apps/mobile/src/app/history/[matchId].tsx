export { ReplayScreen as default } from '../../features/history/ReplayScreen';
