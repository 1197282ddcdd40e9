export { ModeratedGameScreen as default } from '../../features/moderation/ModeratedGameScreen';
